import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCreateTaxiRequest, useTaxiOperators } from '../../hooks/taxi/useTaxi';
import { useClientKey } from '../../hooks/useClientKey';
import { formatDistance } from '../../utils/format';
import { getDistanceMeters } from '../../utils/geo';
import { ListingRow } from '../catalog/ListingRow';
import {
  Button,
  InlineQueryView,
  Notice,
  RowGroup,
  Section,
  SkeletonList,
  WriteButton,
} from '../ui';

const MAX_SUGGESTION_COUNT = 3;

function ResendRow({ taxiRequest: { pickup, dropoff, when, isScheduled }, operator }) {
  const { t } = useTranslation('taxi');
  const navigation = useNavigation();
  const clientKey = useClientKey();
  const createRequest = useCreateTaxiRequest();

  function resendTrip() {
    const isStillAhead = isScheduled && new Date(when) > new Date();
    createRequest.mutate(
      {
        operatorListingId: operator.id,
        pickup,
        dropoff,
        when: isStillAhead ? when : undefined,
        clientKey,
      },
      { onSuccess: ({ id }) => navigation.replace('TaxiRequest', { requestId: id }) },
    );
  }

  const sendButton = (
    <WriteButton
      isCompact
      label={t('resend.send')}
      aria-label={t('resend.sendTo', { name: operator.displayName })}
      isBusy={createRequest.isPending}
      onPress={resendTrip}
    />
  );
  return (
    <ListingRow
      listing={operator}
      subtitle={formatDistance(getDistanceMeters(pickup, operator))}
      trailing={sendButton}
    />
  );
}

/** Sends the trip of an unserved request to another operator with one tap. */
export function OtherOperators({ taxiRequest }) {
  const { t } = useTranslation('taxi');
  const navigation = useNavigation();

  function renderOperators(operators) {
    const suggestions = operators
      .filter(({ id, isOnDuty }) => isOnDuty && id !== taxiRequest.operatorListingId)
      .slice(0, MAX_SUGGESTION_COUNT);
    if (suggestions.length === 0) {
      return (
        <>
          <Notice tone="neutral" text={t('resend.empty')} />
          <Button
            variant="secondary"
            icon="call"
            label={t('resend.showOperators')}
            onPress={() => navigation.popTo('Taxi', { segment: 'order' })}
          />
        </>
      );
    }
    return (
      <RowGroup>
        {suggestions.map((operator) => (
          <ResendRow key={operator.id} taxiRequest={taxiRequest} operator={operator} />
        ))}
      </RowGroup>
    );
  }

  return (
    <Section title={t('resend.title')}>
      <InlineQueryView
        query={useTaxiOperators(taxiRequest.pickup)}
        skeleton={<SkeletonList count={1} isPadded={false} />}
      >
        {renderOperators}
      </InlineQueryView>
    </Section>
  );
}
