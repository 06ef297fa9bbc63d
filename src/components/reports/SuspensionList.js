import { useTranslation } from 'react-i18next';
import { useRestoreMember, useSuspensions } from '../../hooks/reports/useReports';
import { formatDateTime } from '../../utils/dates';
import { AuthorRow } from '../account/AuthorRow';
import { Card, EmptyState, Notice, PagedList, WriteButton } from '../ui';

function SuspensionCard({ suspension }) {
  const { t } = useTranslation('reports');
  const restoration = useRestoreMember();
  return (
    <Card>
      <AuthorRow
        isSuspended
        author={suspension.member}
        subtitle={formatDateTime(suspension.suspendedAt)}
      />
      <Notice tone="danger" icon="ban" text={suspension.reason} />
      <WriteButton
        isCompact
        variant="secondary"
        label={t('suspensions.restore')}
        isBusy={restoration.isPending}
        onPress={() => restoration.mutate(suspension.id)}
      />
    </Card>
  );
}

export function SuspensionList() {
  const { t } = useTranslation('reports');
  return (
    <PagedList
      query={useSuspensions()}
      renderItem={(suspension) => <SuspensionCard key={suspension.id} suspension={suspension} />}
      empty={
        <EmptyState
          artwork="messages"
          title={t('suspensions.emptyTitle')}
          message={t('suspensions.emptyMessage')}
        />
      }
    />
  );
}
