import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { RequesterRow } from '../requests/RequesterRow';
import { TimeLeftBadge } from '../requests/TimeLeftBadge';
import { Card, InsetBox, StatusBadge, Touchable } from '../ui';
import { OperatorActions } from './OperatorActions';
import { TripRoute } from './TripRoute';

export function IncomingTaxiCard({ taxiRequest }) {
  const { t } = useTranslation('taxi');
  const navigation = useNavigation();
  const { id: requestId, member, status, isScheduled, plate, createdAt, expiresAt } = taxiRequest;

  return (
    <Card>
      <Touchable
        style={{ gap: 10 }}
        onPress={() => navigation.navigate('TaxiRequest', { requestId })}
      >
        <RequesterRow
          member={member}
          subtitle={joinDetails(isScheduled && t('scheduled'), formatTimeAgo(createdAt), plate)}
        >
          {status === 'sent' ? (
            <TimeLeftBadge expiresAt={expiresAt} />
          ) : (
            <StatusBadge namespace="taxi" status={status} />
          )}
        </RequesterRow>
        <InsetBox>
          <TripRoute taxiRequest={taxiRequest} />
        </InsetBox>
      </Touchable>
      <OperatorActions taxiRequest={taxiRequest} />
    </Card>
  );
}
