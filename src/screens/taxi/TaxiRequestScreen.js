import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CancelRequestButton } from '../../components/requests/CancelRequestButton';
import { CounterpartCard } from '../../components/requests/CounterpartCard';
import { StatusTimeline } from '../../components/requests/StatusTimeline';
import { OperatorActions } from '../../components/taxi/OperatorActions';
import { OtherOperators } from '../../components/taxi/OtherOperators';
import { TripHeading } from '../../components/taxi/TripHeading';
import { TripMap } from '../../components/taxi/TripMap';
import { TripRoute } from '../../components/taxi/TripRoute';
import { Card, CoverQueryView, CoverScreen } from '../../components/ui';
import { useChangeTaxiStatus, useTaxiRequest } from '../../hooks/taxi/useTaxi';
import { useMember } from '../../stores/sessionStore';
import { formatDateTime, formatTime, getTurkeyDate } from '../../utils/dates';

const FAILURE_STATUSES = ['declined', 'cancelled', 'expired'];

function formatStepTime(instant) {
  return getTurkeyDate(instant) === getTurkeyDate() ? formatTime(instant) : formatDateTime(instant);
}

function TaxiRequest({ taxiRequest, onRefresh }) {
  const { t } = useTranslation('taxi');
  const changeStatus = useChangeTaxiStatus();
  const { id: requestId, listing, pickup, dropoff, status, closedAt, closedBy } = taxiRequest;
  const isOperator = useMember().id !== taxiRequest.userId;
  const steps = [
    { label: t('timeline.sent'), instant: taxiRequest.createdAt },
    { label: t('timeline.accepted'), instant: taxiRequest.acceptedAt },
    { label: t('timeline.arrived'), instant: taxiRequest.arrivedAt },
    { label: t('timeline.done'), instant: status === 'done' ? closedAt : null },
  ];
  const failure = FAILURE_STATUSES.includes(status) && {
    label: t(`timeline.${status}`, { context: closedBy }),
    instant: closedAt,
  };

  return (
    <CoverScreen
      title={listing.displayName}
      cover={
        <TripMap
          pickup={pickup}
          dropoff={dropoff}
          operator={listing}
          style={StyleSheet.absoluteFill}
        />
      }
      onRefresh={onRefresh}
    >
      <TripHeading taxiRequest={taxiRequest} />
      {isOperator && <OperatorActions taxiRequest={taxiRequest} />}
      <CounterpartCard request={taxiRequest} />
      {!isOperator && failure && closedBy !== 'member' && (
        <OtherOperators taxiRequest={taxiRequest} />
      )}
      <Card>
        <TripRoute taxiRequest={taxiRequest} />
      </Card>
      <StatusTimeline steps={steps} failure={failure} formatInstant={formatStepTime} />
      {!closedAt && (
        <CancelRequestButton
          label={t('cancel')}
          question={t('cancelTitle')}
          isBusy={changeStatus.isPending}
          onCancel={() => changeStatus.mutate({ requestId, action: 'cancel' })}
        />
      )}
    </CoverScreen>
  );
}

export function TaxiRequestScreen({ route }) {
  const { t } = useTranslation('taxi');
  const query = useTaxiRequest(route.params.requestId);
  return (
    <CoverQueryView query={query} title={t('title')}>
      {(taxiRequest) => <TaxiRequest taxiRequest={taxiRequest} onRefresh={query.refetch} />}
    </CoverQueryView>
  );
}
