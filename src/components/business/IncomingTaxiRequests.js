import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTaxiRequests } from '../../hooks/taxi/useTaxi';
import { accents } from '../../theme';
import { IncomingTaxiCard } from '../taxi/IncomingTaxiCard';
import { Card } from '../ui';
import { AvailabilitySwitch } from './AvailabilitySwitch';
import { IncomingRequestList } from './IncomingRequestList';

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
      <IncomingRequestList
        query={useTaxiRequests({ listingId: listing.id, period })}
        period={period}
        onPeriodChange={setPeriod}
        renderItem={(taxiRequest) => <IncomingTaxiCard taxiRequest={taxiRequest} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  duty: { marginHorizontal: 16, marginTop: 12 },
});
