import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { PhotoButton } from './PhotoButton';

// Leaves the edge of the next photo visible, as a hint that the strip scrolls.
const PHOTO_WIDTH_RATIO = 0.72;

/** The top of an unpadded card: one image at full width, or several that scroll. */
export function PhotoStrip({ sources }) {
  const width = useWindowDimensions().width * PHOTO_WIDTH_RATIO;
  if (sources.length === 1) {
    return <PhotoButton sources={sources} index={0} style={styles.photo} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {sources.map((source, index) => (
        <PhotoButton
          key={source}
          sources={sources}
          index={index}
          style={[styles.photo, { width }]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2 },
  photo: { height: 150 },
});
