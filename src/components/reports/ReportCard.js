import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useDismissReport,
  useRemoveReportedContent,
  useSuspendMember,
} from '../../hooks/reports/useReports';
import { askForReason } from '../../modals/ReasonModal';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { Badge, Card, Column, Row, Text, WriteButton } from '../ui';
import { ReportedContent } from './ReportedContent';
import { ReportTargetLink } from './ReportTargetLink';

export function ReportCard({ report }) {
  const { t } = useTranslation('reports');
  const dismissal = useDismissReport();
  const removal = useRemoveReportedContent();
  const suspension = useSuspendMember();

  function askToRemove() {
    askForReason({
      title: t('queue.removeTitle'),
      hint: t('queue.reasonHint'),
      submitLabel: t('queue.remove'),
      onSubmit: (reason) => removal.mutateAsync({ reportId: report.id, reason }),
    });
  }

  function askToSuspend() {
    const { id: userId, displayName: name } = report.author;
    askForReason({
      title: t('queue.suspendTitle', { name }),
      hint: t('queue.reasonHint'),
      submitLabel: t('queue.suspend'),
      onSubmit: (reason) => suspension.mutateAsync({ userId, reason }),
    });
  }

  return (
    <Card>
      <Column gap={4}>
        <Row wrap justify="space-between">
          <Text variant="cardTitle">{t(`targets.${report.targetType}`)}</Text>
          <Badge tone="danger" icon="flag" label={t(`reasons.${report.reason}`)} />
        </Row>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            report.reporterName && t('queue.reportedBy', { name: report.reporterName }),
            formatTimeAgo(report.createdAt),
          )}
        </Text>
        {Boolean(report.details) && <Text>{`“${report.details}”`}</Text>}
      </Column>
      <ReportedContent report={report} />
      <Row>
        <WriteButton
          isCompact
          variant="secondary"
          label={t('queue.dismiss')}
          isBusy={dismissal.isPending}
          style={styles.button}
          onPress={() => dismissal.mutate(report.id)}
        />
        <WriteButton
          isCompact
          variant="danger"
          label={t('queue.remove')}
          style={styles.button}
          onPress={askToRemove}
        />
      </Row>
      <Row wrap justify="space-evenly" style={styles.links}>
        <ReportTargetLink report={report} />
        {report.author && !report.isAuthorSuspended && (
          <WriteButton
            variant="link"
            icon="ban"
            label={t('queue.suspend')}
            onPress={askToSuspend}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  links: { rowGap: 0, marginVertical: -8 },
});
