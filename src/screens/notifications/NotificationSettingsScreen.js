import { useTranslation } from 'react-i18next';
import { SettingsNotices } from '../../components/notifications/SettingsNotices';
import { TopicSettingsCard } from '../../components/notifications/TopicSettingsCard';
import { QueryView, Screen, ScrollContent, SkeletonList } from '../../components/ui';
import { NOTIFICATION_TOPICS } from '../../constants/notificationTopics';
import { useNotificationSettings } from '../../hooks/notifications/useNotifications';

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  return (
    <Screen title={t('settings.title')}>
      <QueryView query={useNotificationSettings()} skeleton={<SkeletonList shape="text" />}>
        {(settings) => (
          <ScrollContent>
            <SettingsNotices settings={settings} />
            {Object.keys(NOTIFICATION_TOPICS).map((topic) => (
              <TopicSettingsCard key={topic} topic={topic} settings={settings} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
