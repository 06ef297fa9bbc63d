import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar, Button, Column, Icon, Notice, Sheet } from '../components/ui';
import { useDevice } from '../contexts/DeviceContext';
import { useReverseGeocode } from '../hooks/catalog/usePlaces';
import { openModal } from '../stores/modalStore';
import { accents } from '../theme';
import { createRegion, MAP_SPANS } from '../utils/geo';

const PIN_SIZE = 48;

function PinPickerModal({ origin, onClose }) {
  const { t } = useTranslation('business');
  const { MapView } = useDevice();
  const reverseGeocode = useReverseGeocode();
  const [region, setRegion] = useState(createRegion(origin, MAP_SPANS.street));

  return (
    <Sheet isTall title={t('location.chooseOnMap')} onClose={onClose}>
      <Column fill>
        <MapView
          initialRegion={region}
          onRegionChange={setRegion}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.pinLayer}>
          <Icon name="location" size={PIN_SIZE} color={accents.coral} />
        </View>
      </Column>
      <BottomBar>
        <Column fill gap={10}>
          <Notice icon="move" text={t('location.pinHint')} />
          <Button
            label={t('location.confirmPin')}
            isBusy={reverseGeocode.isPending}
            onPress={() => reverseGeocode.mutate(region, { onSuccess: onClose })}
          />
        </Column>
      </BottomBar>
    </Sheet>
  );
}

/** @returns {Promise<import('../api/schema').components['schemas']['GeocodeResult'] | undefined>} */
export function pickPin(origin) {
  return openModal(PinPickerModal, { origin });
}

const styles = StyleSheet.create({
  // The padding puts the pin's tip, not its middle, at the centre of the map.
  pinLayer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_SIZE,
    pointerEvents: 'none',
  },
});
