import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOffers } from '../../hooks/business/useOffers';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useBookingSearch } from '../../stores/bookingSearchStore';
import { getMember } from '../../stores/sessionStore';
import { getListingThumbnail } from '../../utils/artwork';
import { formatDateRange, formatUnitPrice } from '../../utils/bookingText';
import {
  Carousel,
  COVER_CARD_SIZE,
  CoverCard,
  InlineQueryView,
  Section,
  Skeleton,
  Text,
} from '../ui';

export function ListingOffers({ listing }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const { guardWrite } = useWriteGuard();
  const { dates } = useBookingSearch();
  const { id: listingId, category: kind } = listing;

  function openOffer(offerId) {
    if (getMember().id === listing.ownerId) {
      navigation.navigate('OfferEditor', { listingId, offerId, kind });
    } else {
      navigation.navigate('NewBooking', { listingId, offerId });
    }
  }

  function renderOffer({ id, name, photo, capacity, price, isAvailable }) {
    return (
      <CoverCard
        key={id}
        image={photo?.url ?? getListingThumbnail(listing)}
        title={name}
        subtitle={t('capacity', { context: kind, capacity })}
        onPress={guardWrite(() => openOffer(id))}
      >
        <Text variant="bodyStrong">{formatUnitPrice(kind, price)}</Text>
        {dates && !isAvailable && (
          <Text variant="caption" color="danger">
            {t('unavailableOn', { dates: formatDateRange(dates) })}
          </Text>
        )}
      </CoverCard>
    );
  }

  return (
    <Section title={t(`offerTitles.${kind}`)}>
      <InlineQueryView
        query={useOffers(listingId, dates)}
        skeleton={<Skeleton {...COVER_CARD_SIZE} radius={16} />}
      >
        {(offers) => <Carousel>{offers.map(renderOffer)}</Carousel>}
      </InlineQueryView>
    </Section>
  );
}
