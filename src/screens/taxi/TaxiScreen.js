import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { CityButton } from '../../components/catalog/CityButton';
import { OperatorList } from '../../components/taxi/OperatorList';
import { TripCard } from '../../components/taxi/TripCard';
import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  SegmentedControl,
  SkeletonList,
} from '../../components/ui';
import { useArea } from '../../hooks/catalog/useArea';
import { useTaxiRequests } from '../../hooks/taxi/useTaxi';
import { useSegmentParam } from '../../hooks/useSegmentParam';
import { useMember } from '../../stores/sessionStore';

function CurrentTrips() {
  const { data: taxiRequests = [] } = useTaxiRequests({ period: 'current' });
  return taxiRequests.map((taxiRequest) => (
    <TripCard key={taxiRequest.id} taxiRequest={taxiRequest} />
  ));
}

function TripHistory({ onOrder }) {
  const { t } = useTranslation('taxi');
  return (
    <PagedList
      query={useTaxiRequests()}
      skeleton={<SkeletonList shape="text" />}
      renderItem={(taxiRequest) => <TripCard taxiRequest={taxiRequest} />}
      empty={
        <EmptyState
          artwork="bookings"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        >
          <Button label={t('segments.order')} onPress={onOrder} />
        </EmptyState>
      }
    />
  );
}

export function TaxiScreen() {
  const { t } = useTranslation('taxi');
  const member = useMember();
  const area = useArea();
  const segments = useSegmentParam(['order', 'trips'], (segment) => t(`segments.${segment}`));
  const history = member ? (
    <TripHistory onOrder={() => segments.onChange('order')} />
  ) : (
    <SignInPrompt title={t('history.guestTitle')} message={t('history.emptyMessage')} />
  );

  return (
    <Screen
      title={t('title')}
      actions={<CityButton />}
      headerContent={<SegmentedControl isInHeader {...segments} />}
    >
      {segments.value === 'order' ? (
        <OperatorList
          key={`${area.lat},${area.lng}`}
          area={area}
          header={member && <CurrentTrips />}
        />
      ) : (
        history
      )}
    </Screen>
  );
}
