import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { showFullPhoto } from '../../modals/FullPhotoModal';
import { Picture, Touchable } from '../ui';

// Leaves the edge of the next photo visible, as a hint that the strip scrolls.
const PHOTO_WIDTH_RATIO = 0.72;

function StripPhoto({ source, index, width }) {
  const { t } = useTranslation('business');
  const title = t('photoNumber', { number: index + 1 });
  return (
    <Touchable
      aria-label={title}
      style={{ width }}
      onPress={() => showFullPhoto({ title, source })}
    >
      <Picture source={source} style={styles.photo} />
    </Touchable>
  );
}

/** The top of an unpadded card: one image at full width, or several that scroll. */
export function PhotoStrip({ sources }) {
  const width = useWindowDimensions().width * PHOTO_WIDTH_RATIO;
  if (sources.length === 1) {
    return <StripPhoto source={sources[0]} index={0} width="100%" />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {sources.map((source, index) => (
        <StripPhoto key={source} source={source} index={index} width={width} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2 },
  photo: { height: 150 },
});
