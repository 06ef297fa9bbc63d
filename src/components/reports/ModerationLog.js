import { useTranslation } from 'react-i18next';
import { useModerationActions } from '../../hooks/reports/useReports';
import { accents } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { Card, EmptyState, ListRow, PagedList } from '../ui';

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

export function ModerationLog() {
  const { t } = useTranslation('reports');

  function renderEntry({ action, targetType, moderatorName, reason, createdAt }) {
    return (
      <Card isPadded={false}>
        <ListRow
          {...ACTION_ICONS[action]}
          title={joinDetails(t(`log.actions.${action}`), t(`targets.${targetType}`))}
          subtitle={joinDetails(moderatorName, formatDateTime(createdAt), reason)}
        />
      </Card>
    );
  }

  return (
    <PagedList
      query={useModerationActions()}
      gap={8}
      renderItem={renderEntry}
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
