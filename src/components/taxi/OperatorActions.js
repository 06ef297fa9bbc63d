import { useTranslation } from 'react-i18next';
import { useChangeTaxiStatus } from '../../hooks/taxi/useTaxi';
import { acceptTaxiRequest } from '../../modals/AcceptTaxiModal';
import { openDirections } from '../../services/externalApps';
import { RequestDecision } from '../requests/RequestDecision';
import { Column, IconButton, Row, WriteButton } from '../ui';

/** For each status of a trip in progress, the next action and the point that the driver heads to. */
const NEXT_STEPS = {
  accepted: { action: 'arrive', pointName: 'pickup' },
  arrived: { action: 'finish', pointName: 'dropoff' },
};

export function OperatorActions({ taxiRequest }) {
  const { t } = useTranslation('taxi');
  const { mutate, isPending } = useChangeTaxiStatus();
  const { id: requestId, status } = taxiRequest;

  if (status === 'sent') {
    return (
      <RequestDecision
        isBusy={isPending}
        onDecline={() => mutate({ requestId, action: 'decline' })}
        onAccept={() => acceptTaxiRequest(taxiRequest)}
      />
    );
  }
  if (!NEXT_STEPS[status]) {
    return null;
  }
  const { action, pointName } = NEXT_STEPS[status];
  return (
    <Row>
      <IconButton
        variant="tint"
        icon="navigate"
        size={20}
        label={t('catalog:actions.directions')}
        onPress={() => openDirections(taxiRequest[pointName])}
      />
      <Column fill>
        <WriteButton
          isCompact
          label={t(`actions.${action}`)}
          isBusy={isPending}
          onPress={() => mutate({ requestId, action })}
        />
      </Column>
    </Row>
  );
}
