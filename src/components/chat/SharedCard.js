import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { STATE_ARTWORK } from '../../constants/artwork';
import { useListing } from '../../hooks/catalog/useListings';
import { useEventDetail } from '../../hooks/events/useEvents';
import { getListingArtwork } from '../../utils/artwork';
import { formatEventPeriod, getEventThumbnail } from '../../utils/eventText';
import { describeListing } from '../../utils/listingText';
import { CoverCard } from '../ui';

/** `getCardProps` converts the query's data. Without data, the card shows the name in `message`. */
function TargetCard({ message, query, getCardProps, onPress }) {
  const { t } = useTranslation();
  if (query.error?.status === 404) {
    return (
      <CoverCard
        image={STATE_ARTWORK.search}
        title={message.text}
        subtitle={t('errors.notFoundTitle')}
      />
    );
  }
  return (
    <CoverCard
      title={message.text}
      {...(query.data && getCardProps(query.data))}
      onPress={onPress}
    />
  );
}

export function SharedListingCard({ message }) {
  const navigation = useNavigation();
  return (
    <TargetCard
      message={message}
      query={useListing(message.targetId)}
      getCardProps={(listing) => ({
        image: listing.photos[0] ?? getListingArtwork(listing),
        title: listing.displayName,
        subtitle: describeListing(listing),
      })}
      onPress={() => navigation.navigate('ListingDetail', { listingId: message.targetId })}
    />
  );
}

export function SharedEventCard({ message }) {
  const navigation = useNavigation();
  return (
    <TargetCard
      message={message}
      query={useEventDetail(message.targetId)}
      getCardProps={(event) => ({
        image: getEventThumbnail(event),
        title: event.title,
        subtitle: formatEventPeriod(event),
      })}
      onPress={() => navigation.navigate('EventDetail', { eventId: message.targetId })}
    />
  );
}
