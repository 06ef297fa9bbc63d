import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { ListingMap } from '../../components/map/ListingMap';
import { MapFilterChips } from '../../components/map/MapFilterChips';
import { MapSelection } from '../../components/map/MapSelection';
import { MapStatus } from '../../components/map/MapStatus';
import { MapToolbar } from '../../components/map/MapToolbar';
import { Button, Column, ScreenStatusBar } from '../../components/ui';
import { useArea } from '../../hooks/catalog/useArea';
import { useMapMarkers } from '../../hooks/catalog/useListings';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLocateUser } from '../../hooks/usePosition';
import { useSearchText } from '../../hooks/useSearchText';
import { radii, shadows } from '../../theme';
import { createRegion, getAreaRegion, getRegionBounds, MAP_SPANS } from '../../utils/geo';
import { pickMapFilters, readMapRegion } from '../../utils/mapParams';

const CLUSTER_ZOOM_FACTOR = 3;
// Below this width in degrees, a cluster shows its cards instead of zooming further.
const MIN_CLUSTER_SPAN = 0.003;

/**
 * The Map tab, and the map that a list (`createListMapParams`) or a listing (`listingId`, `lat`,
 * `lng`) opens.
 */
export function MapScreen({ route: { name: routeName, params = {} } }) {
  const { t } = useTranslation('catalog');
  const area = useArea();
  const { locateUser, isLocating } = useLocateUser();
  const search = useSearchText(params.q);
  const mapRef = useRef(null);
  const [mapArea, setMapArea] = useState(area);
  const [category, setCategory] = useState(params.category);
  const [selection, setSelection] = useState(params.listingId && { listingId: params.listingId });
  const [listFilters, setListFilters] = useState(pickMapFilters(params));
  const [region, setRegion] = useState(readMapRegion(params) ?? getAreaRegion(area));
  const filters = { ...listFilters, category, q: search.q };
  const query = useMapMarkers({ ...getRegionBounds(region), ...filters });

  // A map on a hidden Android tab ignores `showRegion`, so a new area remounts it by its key.
  if (area !== mapArea) {
    setMapArea(area);
    setRegion(getAreaRegion(area));
    setSelection(null);
  }

  async function showUserPosition() {
    const userPosition = await locateUser();
    mapRef.current?.showRegion(
      userPosition ? createRegion(userPosition, MAP_SPANS.neighborhood) : getAreaRegion(area),
    );
  }

  function handleMarkerPress(marker) {
    Keyboard.dismiss();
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

  function changeListFilters(nextFilters) {
    clearSelection();
    setListFilters(nextFilters);
  }

  /** The filters of a list apply only to its category. */
  function changeCategory(nextCategory) {
    changeListFilters(nextCategory === category ? listFilters : {});
    setCategory(nextCategory);
  }

  function changeSearchText(text) {
    setSelection(null);
    search.setText(text);
  }

  return (
    <Column fill>
      <ScreenStatusBar />
      <ListingMap
        key={`${mapArea.lat},${mapArea.lng}`}
        ref={mapRef}
        initialRegion={region}
        markers={query.data?.items}
        selectedListingId={selection?.listingId}
        onMarkerPress={handleMarkerPress}
        onRegionChange={setRegion}
        onPress={clearSelection}
      />
      <MapToolbar
        hasBackButton={routeName !== 'Map'}
        searchText={search.text}
        onSearchTextChange={changeSearchText}
        category={category}
        onCategoryChange={changeCategory}
      >
        <MapFilterChips category={category} filters={listFilters} onChange={changeListFilters} />
      </MapToolbar>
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
