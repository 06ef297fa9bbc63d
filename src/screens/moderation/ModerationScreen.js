import { useTranslation } from 'react-i18next';
import { moderationQueues } from '../../components/moderation/queues';
import { ChipTabs, IconButton, Screen } from '../../components/ui';
import { useQueueCounts } from '../../hooks/moderation/useQueueCounts';
import { useQueuePolling } from '../../hooks/moderation/useQueuePolling';
import { joinDetails } from '../../utils/format';

export function ModerationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { data: counts } = useQueueCounts();
  useQueuePolling();
  const selectedQueue =
    moderationQueues.find(({ key }) => key === route.params?.queue) ?? moderationQueues[0];
  const queueOptions = moderationQueues.map(({ key, labelKey }) => ({
    value: key,
    label: joinDetails(t(labelKey), counts?.[key]),
  }));
  const editorsButton = (
    <IconButton
      variant="header"
      icon="create-outline"
      label={t('moderation:editors')}
      onPress={() => navigation.navigate('Editors')}
    />
  );

  return (
    <Screen title={t('moderation:title')} actions={editorsButton}>
      <ChipTabs
        options={queueOptions}
        value={selectedQueue.key}
        onChange={(queue) => navigation.setParams({ queue })}
      />
      <selectedQueue.Component />
    </Screen>
  );
}
