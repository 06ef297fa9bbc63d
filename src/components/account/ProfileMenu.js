import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PROFILE_MENU } from '../../constants/menus';
import { useMember } from '../../stores/sessionStore';
import { ListRow, RowGroup } from '../ui';

function isVisible({ access }, member) {
  return access === 'moderator' ? member?.role === 'moderator' : !access || Boolean(member);
}

export function ProfileMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const groups = PROFILE_MENU.map((group) => group.filter((entry) => isVisible(entry, member)));

  return groups
    .filter((group) => group.length > 0)
    .map((group) => (
      <RowGroup key={group[0].route}>
        {group.map(({ icon, color, labelKey, route }) => (
          <ListRow
            key={route}
            icon={icon}
            color={color}
            title={t(labelKey)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    ));
}
