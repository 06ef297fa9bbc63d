import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NOTIFICATION_CHANNELS, NOTIFICATION_TOPICS } from '../../constants/notificationTopics';
import { useServerConfig } from '../../hooks/account/useAccount';
import { useSetNotificationToggle } from '../../hooks/notifications/useNotifications';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ListRow, RowGroup, SwitchRow } from '../ui';

export function TopicSettingsCard({ topic, settings }) {
  const { t } = useTranslation('notifications');
  const setToggle = useSetNotificationToggle();
  const isOffline = useIsOffline();
  const senders = useServerConfig().data?.senders ?? settings.availableChannels;
  const title = t(`topics.${topic}.title`);

  return (
    <RowGroup>
      <ListRow
        {...NOTIFICATION_TOPICS[topic]}
        title={title}
        subtitle={t(`topics.${topic}.description`)}
      />
      {NOTIFICATION_CHANNELS.filter((channel) => senders.includes(channel)).map((channel) => {
        const isAvailable = settings.availableChannels.includes(channel);
        return (
          <SwitchRow
            key={channel}
            title={t(`channels.${channel}`)}
            subtitle={!isAvailable && t(`settings.unverified.${channel}`)}
            label={`${title}: ${t(`channels.${channel}`)}`}
            value={settings.topics[topic][channel]}
            disabled={!isAvailable || isOffline}
            style={styles.toggle}
            onValueChange={(isEnabled) => setToggle.mutate({ topic, channel, isEnabled })}
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: 48, paddingVertical: 8, paddingLeft: 66 },
});
