import { useReports } from '../../hooks/reports/useReports';
import { EmptyQueue } from '../moderation/EmptyQueue';
import { PagedList, SkeletonList } from '../ui';
import { ReportCard } from './ReportCard';

export function ReportQueue() {
  return (
    <PagedList
      query={useReports()}
      skeleton={<SkeletonList shape="text" />}
      renderItem={(report) => <ReportCard key={report.id} report={report} />}
      empty={<EmptyQueue />}
    />
  );
}
