import { useTranslation } from 'react-i18next';
import { useModerationActions } from '../../hooks/reports/useReports';
import { accents } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { Card, Column, EmptyState, IconTile, PagedList, Row, Text } from '../ui';

const ACTION_ICONS = {
  approve: { icon: 'checkmark', color: accents.green },
  reject: { icon: 'close', color: accents.red },
  create: { icon: 'add', color: accents.blue },
  update: { icon: 'pencil', color: accents.blue },
  delete: { icon: 'trash', color: accents.red },
  reply: { icon: 'chatbubble', color: accents.teal },
  close: { icon: 'checkmark-done', color: accents.slate },
  dismiss: { icon: 'flag-outline', color: accents.slate },
  remove: { icon: 'trash', color: accents.red },
  suspend: { icon: 'ban', color: accents.red },
  restore: { icon: 'refresh', color: accents.green },
};

function LogEntryCard({ entry }) {
  const { t } = useTranslation('reports');
  const { action, targetType, targetId, targetName, moderatorName, reason, createdAt } = entry;

  return (
    <Card accessible>
      <Row gap={12} align="flex-start">
        <IconTile {...ACTION_ICONS[action]} />
        <Column fill gap={2}>
          <Text variant="captionStrong" color="textMuted">
            {joinDetails(t(`log.actions.${action}`), t(`targets.${targetType}`))}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {targetName ??
              t('log.targetNumber', { target: t(`targets.${targetType}`), number: targetId })}
          </Text>
          {Boolean(reason) && <Text>{`“${reason}”`}</Text>}
          <Text variant="caption" color="textMuted">
            {joinDetails(formatDateTime(createdAt), moderatorName)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function ModerationLog() {
  const { t } = useTranslation('reports');

  return (
    <PagedList
      query={useModerationActions()}
      gap={8}
      renderItem={(entry) => <LogEntryCard entry={entry} />}
      empty={
        <EmptyState
          artwork="bookings"
          title={t('log.emptyTitle')}
          message={t('log.emptyMessage')}
        />
      }
    />
  );
}
