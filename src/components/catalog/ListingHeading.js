import { describeListing } from '../../utils/listingText';
import { joinDetails } from '../../utils/format';
import { describeOpeningStatus } from '../../utils/openingStatusText';
import { Badge, Column, Row, Text } from '../ui';
import { Rating } from './Rating';

export function ListingHeading({ listing }) {
  const status = describeOpeningStatus(listing.hours);
  return (
    <Column gap={4}>
      <Text variant="caption" color="textMuted">
        {describeListing(listing)}
      </Text>
      <Text role="heading" variant="title">
        {listing.displayName}
      </Text>
      {listing.name !== listing.displayName && <Text color="textMuted">{listing.name}</Text>}
      <Row wrap gap={10}>
        <Rating listing={listing} />
        {status && <Badge tone={status.tone} label={joinDetails(status.label, status.detail)} />}
      </Row>
    </Column>
  );
}
