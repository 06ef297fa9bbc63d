import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { ListingMap } from '../../components/map/ListingMap';
import { MapSelection } from '../../components/map/MapSelection';
import { MapStatus } from '../../components/map/MapStatus';
import { MapToolbar } from '../../components/map/MapToolbar';
import { Button, Column, ScreenStatusBar } from '../../components/ui';
import { useArea } from '../../hooks/catalog/useArea';
import { useMapMarkers } from '../../hooks/catalog/useListings';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLocateUser } from '../../hooks/usePosition';
import { useSearchText } from '../../hooks/useSearchText';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { radii, shadows } from '../../theme';
import { createRegion, getAreaRegion, getRegionBounds, MAP_SPANS } from '../../utils/geo';

const CLUSTER_ZOOM_FACTOR = 3;
// Below this width in degrees, a cluster shows its cards instead of zooming further.
const MIN_CLUSTER_SPAN = 0.003;

/** The Map tab, and the map that a list (`category`) or a listing (`listingId`, `lat`, `lng`) opens. */
export function MapScreen({ route: { name: routeName, params = {} } }) {
  const { t } = useTranslation('catalog');
  const area = useArea();
  const { locateUser, isLocating } = useLocateUser();
  const search = useSearchText();
  const mapRef = useRef(null);
  const [category, setCategory] = useState(params.category);
  const [selection, setSelection] = useState(params.listingId && { listingId: params.listingId });
  const [region, setRegion] = useState(
    params.listingId
      ? createRegion({ lat: Number(params.lat), lng: Number(params.lng) }, MAP_SPANS.street)
      : getAreaRegion(area),
  );
  const filters = { category, q: search.q };
  const query = useMapMarkers({ ...getRegionBounds(region), ...filters });

  useEffect(
    () =>
      usePreferencesStore.subscribe((state, previousState) => {
        if (state.area !== previousState.area) {
          setSelection(null);
          mapRef.current?.showRegion(getAreaRegion(state.area));
        }
      }),
    [],
  );

  async function showUserPosition() {
    const userPosition = await locateUser();
    mapRef.current?.showRegion(
      userPosition ? createRegion(userPosition, MAP_SPANS.neighborhood) : getAreaRegion(area),
    );
  }

  function handleMarkerPress(marker) {
    if (marker.listingId || region.lngDelta < MIN_CLUSTER_SPAN) {
      setSelection(marker);
    } else {
      mapRef.current?.showRegion(createRegion(marker, region.lngDelta / CLUSTER_ZOOM_FACTOR));
    }
  }

  function clearSelection() {
    Keyboard.dismiss();
    setSelection(null);
  }

  function changeCategory(nextCategory) {
    clearSelection();
    setCategory(nextCategory);
  }

  return (
    <Column fill>
      <ScreenStatusBar />
      <ListingMap
        ref={mapRef}
        initialRegion={region}
        markers={query.data}
        selectedListingId={selection?.listingId}
        onMarkerPress={handleMarkerPress}
        onRegionChange={setRegion}
        onPress={clearSelection}
      />
      <MapToolbar
        hasBackButton={routeName !== 'Map'}
        search={search}
        category={category}
        onCategoryChange={changeCategory}
      />
      <Column gap={12} style={[styles.footer, { bottom: useBottomInset() + 16 }]}>
        <Button
          isCompact
          variant="surface"
          icon="locate"
          label={t('map.nearMe')}
          isBusy={isLocating}
          style={styles.nearMe}
          onPress={showUserPosition}
        />
        {selection ? (
          <MapSelection marker={selection} filters={filters} />
        ) : (
          <MapStatus query={query} />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', left: 16, right: 16, pointerEvents: 'box-none' },
  nearMe: { alignSelf: 'flex-end', borderRadius: radii.pill, boxShadow: shadows.floating },
});
