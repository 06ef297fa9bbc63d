import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Icon,
  InlineQueryView,
  ListRow,
  Notice,
  RowGroup,
  ScrollContent,
  SearchField,
  Sheet,
  SkeletonList,
  Spinner,
} from '../components/ui';
import { useGeocode, useReverseGeocode } from '../hooks/catalog/usePlaces';
import { useLocateUser } from '../hooks/usePosition';
import { useSearchText } from '../hooks/useSearchText';
import { openModal } from '../stores/modalStore';
import { accents } from '../theme';
import { pickPin } from './PinPickerModal';

function GeocodeResults({ q, city, onSelect }) {
  const { t } = useTranslation('business');
  return (
    <InlineQueryView
      query={useGeocode({ q, city })}
      skeleton={<SkeletonList count={2} isPadded={false} />}
    >
      {(results) =>
        results.length === 0 ? (
          <Notice tone="neutral" text={t('location.empty')} />
        ) : (
          <RowGroup>
            {results.map((result) => (
              <ListRow
                key={result.text}
                leading={<Icon name="location-outline" color="textMuted" />}
                title={result.text}
                trailing={null}
                onPress={() => onSelect(result)}
              />
            ))}
          </RowGroup>
        )
      }
    </InlineQueryView>
  );
}

function LocationPickerModal({ title, origin, onClose }) {
  const { t } = useTranslation('business');
  const { text, setText, q } = useSearchText();
  const { locateUser, isLocating } = useLocateUser();
  const reverseGeocode = useReverseGeocode();

  async function chooseUserPosition() {
    const position = await locateUser();
    if (position) {
      reverseGeocode.mutate(position, { onSuccess: onClose });
    }
  }

  async function chooseOnMap() {
    const location = await pickPin(origin);
    if (location) {
      onClose(location);
    }
  }

  return (
    <Sheet isTall title={title} onClose={onClose}>
      <SearchField
        autoFocus
        placeholder={t('location.search')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <ScrollContent>
        {q && <GeocodeResults q={q} city={origin.city} onSelect={onClose} />}
        <RowGroup>
          <ListRow
            icon="locate"
            title={t('location.useMyPosition')}
            trailing={isLocating || reverseGeocode.isPending ? <Spinner /> : undefined}
            onPress={chooseUserPosition}
          />
          <ListRow
            icon="map"
            color={accents.coral}
            title={t('location.chooseOnMap')}
            onPress={chooseOnMap}
          />
        </RowGroup>
      </ScrollContent>
    </Sheet>
  );
}

/**
 * Lets the user choose a point by address, GPS or map pin.
 * @param {{ title: string, origin: { lat: number, lng: number, city: string } }} props
 * @returns {Promise<import('../api/schema').components['schemas']['GeocodeResult'] | undefined>}
 */
export function pickLocation(props) {
  return openModal(LocationPickerModal, props);
}

const styles = StyleSheet.create({
  search: { marginHorizontal: 16 },
});
