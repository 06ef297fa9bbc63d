import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CONTACT_ICONS } from '../../constants/contacts';
import { useDevice } from '../../contexts/DeviceContext';
import { useContactTypes } from '../../hooks/account/useAccount';
import { useHasNotificationPermission } from '../../hooks/notifications/useNotifications';
import { useMember } from '../../stores/sessionStore';
import { accents } from '../../theme';
import { ListRow, RowGroup } from '../ui';

/** Lists what keeps a channel from delivering: a denied permission or a missing contact. */
export function SettingsNotices({ settings }) {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { openSettings } = useDevice();
  const member = useMember();
  const isPushBlocked =
    useHasNotificationPermission() === false && settings.availableChannels.includes('push');
  const missingTypes = useContactTypes().filter((contactType) => !member[contactType]);

  if (!isPushBlocked && missingTypes.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {isPushBlocked && (
        <ListRow
          icon="notifications-off"
          color={accents.red}
          title={t('settings.blocked.title')}
          subtitle={t('settings.blocked.message')}
          onPress={openSettings}
        />
      )}
      {missingTypes.map((contactType) => (
        <ListRow
          key={contactType}
          {...CONTACT_ICONS[contactType]}
          title={t(`account:contact.${contactType}.add`)}
          subtitle={t(`settings.enables.${contactType}`)}
          onPress={() => navigation.navigate('AddContact', { contactType })}
        />
      ))}
    </RowGroup>
  );
}
