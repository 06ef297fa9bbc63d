import { useTranslation } from 'react-i18next';
import { moderationQueues } from '../../components/moderation/queues';
import { Chip, ChipRow, IconButton, Screen } from '../../components/ui';
import { useQueueCounts } from '../../hooks/moderation/useQueueCounts';
import { joinDetails } from '../../utils/format';

export function ModerationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { data: counts } = useQueueCounts();
  const selectedQueue =
    moderationQueues.find(({ key }) => key === route.params?.queue) ?? moderationQueues[0];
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
      <ChipRow>
        {moderationQueues.map(({ key, labelKey }) => (
          <Chip
            key={key}
            label={joinDetails(t(labelKey), counts?.[key])}
            isSelected={key === selectedQueue.key}
            onPress={() => navigation.setParams({ queue: key })}
          />
        ))}
      </ChipRow>
      <selectedQueue.Component />
    </Screen>
  );
}
