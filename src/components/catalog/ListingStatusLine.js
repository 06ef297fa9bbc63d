import { useLastPosition } from '../../hooks/usePosition';
import { formatDistance, joinDetails } from '../../utils/format';
import { getDistanceMeters } from '../../utils/geo';
import { describeOpeningStatus } from '../../utils/openingStatusText';
import { Text } from '../ui';

/** A card's last line, such as "Open · until 22:00 · 350 m". */
export function ListingStatusLine({ listing }) {
  const position = useLastPosition();
  const status = describeOpeningStatus(listing.hours);
  const details = joinDetails(
    status?.detail,
    position && formatDistance(getDistanceMeters(position, listing)),
  );

  if (!status && !details) {
    return null;
  }
  return (
    <Text variant="caption" color="textMuted">
      {status && (
        <Text variant="captionStrong" color={status.tone}>
          {status.label}
        </Text>
      )}
      {status && details ? ` · ${details}` : details}
    </Text>
  );
}
