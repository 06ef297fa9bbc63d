import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTaxiOperators } from '../../hooks/taxi/useTaxi';
import { useLocateUser } from '../../hooks/usePosition';
import { formatDistance, joinDetails } from '../../utils/format';
import { getDistanceMeters } from '../../utils/geo';
import { getLocalityName } from '../../utils/listingText';
import { AddBusinessLink } from '../business/AddBusinessLink';
import { ListingRow } from '../catalog/ListingRow';
import { Badge, Button, Card, Column, EmptyState, PagedList, Section, SkeletonList } from '../ui';
import { OperatorButton } from './OperatorButton';

function OperatorCard({ operator, position }) {
  const { t } = useTranslation('taxi');
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      <ListingRow
        listing={operator}
        subtitle={joinDetails(
          getLocalityName(operator),
          position && formatDistance(getDistanceMeters(position, operator)),
        )}
        trailing={operator.isOnDuty ? <Badge tone="success" label={t('onDuty')} /> : undefined}
        onPress={() => navigation.navigate('ListingDetail', { listingId: operator.id })}
      />
      {(operator.isOnDuty || operator.phone) && (
        <Column style={styles.action}>
          <OperatorButton isCompact operator={operator} />
        </Column>
      )}
    </Card>
  );
}

/** Lists the operators around `area`, or around the user once they have shared their position. */
export function OperatorList({ area, header }) {
  const { t } = useTranslation('taxi');
  const { locateUser, isLocating } = useLocateUser();
  const [position, setPosition] = useState();
  const nearMeButton = (
    <Button
      variant="link"
      icon="locate"
      label={t('catalog:map.nearMe')}
      isBusy={isLocating}
      onPress={async () => setPosition(await locateUser())}
    />
  );

  return (
    <PagedList
      query={useTaxiOperators(position ?? area, { isKeptOffline: !position })}
      skeleton={<SkeletonList shape="text" />}
      header={
        <Column gap={12}>
          {header}
          <Section title={t('operators')} action={nearMeButton} />
        </Column>
      }
      renderItem={(operator) => <OperatorCard operator={operator} position={position} />}
      empty={
        <EmptyState title={t('common:nothingFound')} message={t('noOperators')}>
          <AddBusinessLink />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: 14, paddingBottom: 14 },
});
