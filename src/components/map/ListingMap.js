import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CATEGORIES } from '../../constants/categories';
import { useDevice } from '../../contexts/DeviceContext';
import { useListing } from '../../hooks/catalog/useListings';
import { useLastPosition } from '../../hooks/usePosition';
import { accents } from '../../theme';
import { formatPrice, joinDetails } from '../../utils/format';
import { MapPin } from './MapPin';
import { PricePin } from './PricePin';

/** Adds a pin for the selected `listing` if it is part of a cluster. */
function addSelectedMarker(markers, listing) {
  if (!listing || markers.some(({ listingId }) => listingId === listing.id)) {
    return markers;
  }
  const { id: listingId, category, lat, lng } = listing;
  return [...markers, { listingId, category, lat, lng }];
}

/** Draws the `markers` of `GET /map` and the user's position. */
export function ListingMap({ markers = [], selectedListingId, onMarkerPress, ...mapProps }) {
  const { t } = useTranslation('catalog');
  const { MapView } = useDevice();
  const position = useLastPosition();
  const { data: selectedListing } = useListing(selectedListingId);

  function describeMarker({ listingId, category, minPrice, count, lat, lng }) {
    if (!listingId) {
      return {
        key: `${lat},${lng},${count}`,
        label: t('map.cluster', { count }),
        element: <MapPin count={count} />,
      };
    }
    const { icon, color } = CATEGORIES[category];
    const isSelected = listingId === selectedListingId;
    return {
      key: `${listingId},${minPrice},${isSelected}`,
      label: joinDetails(t(`categories.${category}.singular`), minPrice && formatPrice(minPrice)),
      element: minPrice ? (
        <PricePin price={minPrice} isSelected={isSelected} />
      ) : (
        <MapPin icon={icon} color={color} isSelected={isSelected} />
      ),
    };
  }

  const mapMarkers = addSelectedMarker(markers, selectedListing).map((marker) => ({
    lat: marker.lat,
    lng: marker.lng,
    onPress: () => onMarkerPress(marker),
    ...describeMarker(marker),
  }));
  const userMarker = position && {
    key: 'user',
    ...position,
    label: t('map.yourPosition'),
    element: <MapPin icon="person" color={accents.sky} />,
  };

  return (
    <MapView
      markers={userMarker ? [userMarker, ...mapMarkers] : mapMarkers}
      style={StyleSheet.absoluteFill}
      {...mapProps}
    />
  );
}
