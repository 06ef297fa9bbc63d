import { useTranslation } from 'react-i18next';
import { ChipTabs, EmptyState, PagedList, SkeletonList } from '../ui';

/** The bookings or taxi requests of an own listing in `period`. */
export function IncomingRequestList({ query, period, onPeriodChange, renderItem }) {
  const { t } = useTranslation('business');
  const options = ['current', 'past'].map((value) => ({
    value,
    label: t(`bookings:periods.${value}`),
  }));

  return (
    <>
      <ChipTabs options={options} value={period} onChange={onPeriodChange} />
      <PagedList
        query={query}
        skeleton={<SkeletonList shape="text" />}
        renderItem={renderItem}
        empty={
          <EmptyState
            artwork="bookings"
            title={t('requests.emptyTitle')}
            message={t('requests.emptyMessage')}
          />
        }
      />
    </>
  );
}
