import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CATEGORIES } from '../../constants/categories';
import { useDevice } from '../../contexts/DeviceContext';
import { useLastPosition } from '../../hooks/usePosition';
import { accents } from '../../theme';
import { MapPin } from './MapPin';

/** Draws the `markers` of `GET /map` and the user's position. */
export function ListingMap({ markers = [], selectedListingId, onMarkerPress, ...mapProps }) {
  const { t } = useTranslation('catalog');
  const { MapView } = useDevice();
  const position = useLastPosition();

  function describeMarker({ listingId, category, count, lat, lng }) {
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
      key: `${listingId},${isSelected}`,
      label: t(`categories.${category}.singular`),
      element: <MapPin icon={icon} color={color} isSelected={isSelected} />,
    };
  }

  const mapMarkers = markers.map((marker) => ({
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
