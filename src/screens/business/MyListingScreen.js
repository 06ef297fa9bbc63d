import { useTranslation } from 'react-i18next';
import { IncomingBookings } from '../../components/business/IncomingBookings';
import { IncomingTaxiRequests } from '../../components/business/IncomingTaxiRequests';
import { OwnedListingDetails } from '../../components/business/OwnedListingDetails';
import { OwnedOfferList } from '../../components/business/OwnedOfferList';
import { QueryScreen, Screen, SegmentedControl, StatusBadge } from '../../components/ui';
import { BOOKABLE_CATEGORIES } from '../../constants/bookings';
import { useOwnedListing } from '../../hooks/business/useOwnedListings';
import { useSegmentParam } from '../../hooks/useSegmentParam';

/** Returns the component of each tab, in display order. */
function getTabComponents({ details: { category }, isPublished }) {
  if (BOOKABLE_CATEGORIES.includes(category)) {
    return isPublished
      ? { requests: IncomingBookings, offers: OwnedOfferList, details: OwnedListingDetails }
      : { details: OwnedListingDetails, offers: OwnedOfferList, requests: IncomingBookings };
  }
  if (category === 'taxi' && isPublished) {
    return { requests: IncomingTaxiRequests, details: OwnedListingDetails };
  }
  return { details: OwnedListingDetails };
}

function MyListing({ listing }) {
  const { t } = useTranslation('business');
  const components = getTabComponents(listing);
  const tabs = useSegmentParam(Object.keys(components), (tab) => t(`tabs.${tab}`));
  const TabContent = components[tabs.value];

  return (
    <Screen
      title={listing.details.name}
      actions={<StatusBadge namespace="business" status={listing.status} />}
      headerContent={tabs.options.length > 1 && <SegmentedControl isInHeader {...tabs} />}
    >
      <TabContent listing={listing} />
    </Screen>
  );
}

export function MyListingScreen({ route }) {
  const { t } = useTranslation('business');
  return (
    <QueryScreen query={useOwnedListing(route.params.listingId)} title={t('myListings')}>
      {(listing) => <MyListing listing={listing} />}
    </QueryScreen>
  );
}
