import { useNavigation } from '@react-navigation/native';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { Card, Column, InsetBox, Row, StatusBadge, Text } from '../ui';
import { TripRoute } from './TripRoute';

export function TripCard({ taxiRequest }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('TaxiRequest', { requestId: taxiRequest.id })}>
      <Row>
        <Column fill>
          <Text variant="cardTitle">{taxiRequest.listing.displayName}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(formatDateTime(taxiRequest.when), taxiRequest.plate)}
          </Text>
        </Column>
        <StatusBadge namespace="taxi" status={taxiRequest.status} />
      </Row>
      <InsetBox>
        <TripRoute taxiRequest={taxiRequest} />
      </InsetBox>
    </Card>
  );
}
