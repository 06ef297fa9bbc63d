import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOffers } from '../../hooks/business/useOffers';
import { getListingArtwork } from '../../utils/artwork';
import { formatUnitPrice } from '../../utils/bookingText';
import { joinDetails } from '../../utils/format';
import {
  EmptyState,
  FloatingButton,
  IconButton,
  PagedList,
  SkeletonList,
  Text,
  ThumbnailCard,
  WriteButton,
} from '../ui';

export function OwnedOfferList({ listing: { id: listingId, details } }) {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const kind = details.category;

  function renderOffer({ id: offerId, name, photo, capacity, quantity, price }) {
    const calendarButton = (
      <IconButton
        icon="calendar-outline"
        color="primary"
        label={t('calendar.open', { name })}
        onPress={() => navigation.navigate('OfferCalendar', { listingId, offerId })}
      />
    );
    return (
      <ThumbnailCard
        image={photo?.thumbUrl ?? getListingArtwork(details)}
        title={name}
        action={calendarButton}
        onPress={() => navigation.navigate('OfferEditor', { listingId, offerId, kind })}
      >
        <Text variant="caption" color="textMuted">
          {joinDetails(
            t('bookings:capacity', { context: kind, capacity }),
            t('offers.quantityValue', { quantity }),
          )}
        </Text>
        <Text variant="bodyStrong">{formatUnitPrice(kind, price)}</Text>
      </ThumbnailCard>
    );
  }

  return (
    <>
      <PagedList
        query={useOffers(listingId)}
        skeleton={<SkeletonList shape="thumbnail" />}
        renderItem={renderOffer}
        empty={
          <EmptyState
            artwork="bookings"
            title={t('offers.emptyTitle')}
            message={t('offers.emptyMessage')}
          />
        }
      />
      <FloatingButton
        as={WriteButton}
        icon="add"
        label={t('offers.add')}
        onPress={() => navigation.navigate('OfferEditor', { listingId, kind })}
      />
    </>
  );
}
