import { useTranslation } from 'react-i18next';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { Button, EmptyState, IconButton, PagedList, Screen } from '../../components/ui';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useBadges,
} from '../../hooks/notifications/useNotifications';
import { useIsOffline } from '../../hooks/useIsOffline';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const isOffline = useIsOffline();
  const { notificationCount } = useBadges();
  const markAllRead = useMarkAllNotificationsRead();
  const openSettings = () => navigation.navigate('NotificationSettings');

  const actions = (
    <>
      {notificationCount > 0 && (
        <IconButton
          variant="header"
          icon="checkmark-done"
          label={t('markAllRead')}
          disabled={isOffline}
          onPress={markAllRead.mutate}
        />
      )}
      <IconButton
        variant="header"
        icon="options-outline"
        label={t('settings.title')}
        onPress={openSettings}
      />
    </>
  );
  return (
    <Screen title={t('title')} actions={actions}>
      <PagedList
        query={useNotifications()}
        gap={10}
        renderItem={(notification) => (
          <NotificationCard key={notification.id} notification={notification} />
        )}
        empty={
          <EmptyState artwork="messages" title={t('empty.title')} message={t('empty.message')}>
            <Button variant="secondary" label={t('settings.title')} onPress={openSettings} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
