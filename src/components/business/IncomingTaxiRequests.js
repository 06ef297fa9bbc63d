import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTaxiRequests } from '../../hooks/taxi/useTaxi';
import { accents } from '../../theme';
import { IncomingTaxiCard } from '../taxi/IncomingTaxiCard';
import { Card, EmptyState, PagedList, SkeletonList } from '../ui';
import { AvailabilitySwitch } from './AvailabilitySwitch';
import { PeriodChips } from './PeriodChips';

export function IncomingTaxiRequests({ listing }) {
  const { t } = useTranslation('business');
  const [period, setPeriod] = useState('current');

  return (
    <>
      <Card isPadded={false} style={styles.duty}>
        <AvailabilitySwitch
          listing={listing}
          name="isOnDuty"
          icon="car"
          color={accents.amber}
          title={t('taxi:onDuty')}
          subtitle={t(listing.isOnDuty ? 'taxi:onDutyHint' : 'taxi:offDutyHint')}
        />
      </Card>
      <PeriodChips value={period} onChange={setPeriod} />
      <PagedList
        query={useTaxiRequests({ listingId: listing.id, period })}
        skeleton={<SkeletonList shape="text" />}
        renderItem={(taxiRequest) => <IncomingTaxiCard taxiRequest={taxiRequest} />}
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

const styles = StyleSheet.create({
  duty: { marginHorizontal: 16, marginTop: 12 },
});
