import { useTranslation } from 'react-i18next';
import { useArea } from '../../hooks/catalog/useArea';
import { useListings } from '../../hooks/catalog/useListings';
import { useLastPosition, useLocateUser } from '../../hooks/usePosition';
import { ListingCard } from '../catalog/ListingCard';
import { Button, InlineQueryView, Notice, Section, SkeletonList } from '../ui';

const LISTING_COUNT = 2;
const CANDIDATE_COUNT = 40;
const NON_EMERGENCY_SUBCATEGORIES = ['clinic', 'dentist'];

function CareListings({ category, position }) {
  const { t } = useTranslation('tools');
  const { city } = useArea();
  const scope = position ? { sort: 'nearest', lat: position.lat, lng: position.lng } : { city };
  const query = useListings({ ...scope, category, limit: CANDIDATE_COUNT });
  const listings = query.data?.filter(
    ({ subcategory }) => !NON_EMERGENCY_SUBCATEGORIES.includes(subcategory),
  );
  return (
    <InlineQueryView
      query={query}
      skeleton={<SkeletonList shape="thumbnail" count={1} isPadded={false} />}
    >
      {() =>
        listings.length > 0 ? (
          listings
            .slice(0, LISTING_COUNT)
            .map((listing) => <ListingCard key={listing.id} listing={listing} />)
        ) : (
          <Notice text={t(`emergency.noListings.${category}`)} />
        )
      }
    </InlineQueryView>
  );
}

/** Hospitals and pharmacies around the user, or in the chosen city until the position is known. */
export function NearestCare() {
  const { t } = useTranslation('tools');
  const position = useLastPosition();
  const { locateUser, isLocating } = useLocateUser();
  return (
    <Section title={t(position ? 'emergency.nearestCare' : 'emergency.care')}>
      <Button
        variant="secondary"
        icon="navigate"
        label={t('emergency.findNearest')}
        isBusy={isLocating}
        onPress={locateUser}
      />
      <CareListings category="hospital" position={position} />
      <CareListings category="pharmacy" position={position} />
    </Section>
  );
}
