import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListingRow } from '../../components/catalog/ListingRow';
import { LocationField } from '../../components/map/LocationField';
import { PickupTimeField } from '../../components/taxi/PickupTimeField';
import { TripMap } from '../../components/taxi/TripMap';
import { Card, FormScreen, Notice, QueryScreen } from '../../components/ui';
import { useListing } from '../../hooks/catalog/useListings';
import { useCreateTaxiRequest } from '../../hooks/taxi/useTaxi';
import { useClientKey } from '../../hooks/useClientKey';
import { findPickupError } from '../../utils/bookingRules';
import { showInvalidFormToast } from '../../utils/forms';

function TaxiRequestForm({ operator }) {
  const { t } = useTranslation('taxi');
  const navigation = useNavigation();
  const clientKey = useClientKey();
  const createRequest = useCreateTaxiRequest();
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { pickup: null, dropoff: null, when: null },
  });
  const [pickup, dropoff] = useWatch({ control, name: ['pickup', 'dropoff'] });

  function submitRequest({ when }) {
    createRequest.mutate(
      { operatorListingId: operator.id, pickup, dropoff, when: when?.toISOString(), clientKey },
      { onSuccess: ({ id }) => navigation.replace('TaxiRequest', { requestId: id }) },
    );
  }

  return (
    <FormScreen
      title={t('request')}
      submitLabel={t('send')}
      isDirty={formState.isDirty}
      isBusy={createRequest.isPending}
      onSubmit={handleSubmit(submitRequest, showInvalidFormToast)}
    >
      <Card isPadded={false}>
        <TripMap pickup={pickup} dropoff={dropoff} operator={operator} style={styles.map} />
        <ListingRow listing={operator} />
      </Card>
      <LocationField
        control={control}
        name="pickup"
        label={t('pickup')}
        origin={operator}
        validate={(point) => findPickupError(operator, point)}
      />
      <LocationField control={control} name="dropoff" label={t('dropoff')} origin={operator} />
      <PickupTimeField control={control} />
      <Notice icon="time-outline" text={t('terms')} />
    </FormScreen>
  );
}

export function NewTaxiRequestScreen({ route }) {
  const { t } = useTranslation('taxi');
  return (
    <QueryScreen query={useListing(route.params.listingId)} title={t('request')}>
      {(operator) => <TaxiRequestForm operator={operator} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  map: { height: 150 },
});
