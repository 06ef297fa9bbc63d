import { StyleSheet, useWindowDimensions, ScrollView } from 'react-native';
import { Picture } from '../ui';

// Leaves the edge of the next photo visible, as a hint that the strip scrolls.
const PHOTO_WIDTH_RATIO = 0.72;

/** The top of an unpadded card: one image at full width, or several that scroll. */
export function PhotoStrip({ sources }) {
  const width = useWindowDimensions().width * PHOTO_WIDTH_RATIO;
  if (sources.length === 1) {
    return <Picture source={sources[0]} style={styles.photo} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {sources.map((source) => (
        <Picture key={source} source={source} style={[styles.photo, { width }]} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2 },
  photo: { height: 150 },
});
