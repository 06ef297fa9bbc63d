import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PROFILE_MENU } from '../../constants/menus';
import { useMember } from '../../stores/sessionStore';
import { ListRow, RowGroup } from '../ui';
import {
  AdSummaryRow,
  BookingSummaryRow,
  ListingSummaryRow,
  ModerationSummaryRow,
} from './SummaryRows';

const SUMMARY_ROWS_BY_ROUTE = {
  Moderation: ModerationSummaryRow,
  MyBookings: BookingSummaryRow,
  MyAds: AdSummaryRow,
  MyListings: ListingSummaryRow,
};

function isVisible({ access }, member) {
  return access === 'moderator' ? member?.role === 'moderator' : !access || Boolean(member);
}

function MenuRow({ entry: { icon, color, labelKey, route, params } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const RowComponent = SUMMARY_ROWS_BY_ROUTE[route] ?? ListRow;

  return (
    <RowComponent
      icon={icon}
      color={color}
      title={t(labelKey)}
      onPress={() => navigation.navigate(route, params)}
    />
  );
}

export function ProfileMenu() {
  const member = useMember();
  const groups = PROFILE_MENU.map((group) => group.filter((entry) => isVisible(entry, member)));

  return groups
    .filter((group) => group.length > 0)
    .map((group) => (
      <RowGroup key={group[0].route}>
        {group.map((entry) => (
          <MenuRow key={entry.route} entry={entry} />
        ))}
      </RowGroup>
    ));
}
