import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { STATE_ARTWORK } from '../../constants/artwork';
import { Column } from './Column';
import { Text } from './Text';

// Below this window height, the full layout would put the buttons under a floating button.
const MIN_FULL_LAYOUT_HEIGHT = 780;

/** `artwork` is a key of STATE_ARTWORK. `children` are the buttons for the next step. */
export function EmptyState({ artwork = 'search', title, message, children }) {
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;

  return (
    <Column align="center" gap={8} style={[styles.container, isCompact && styles.compactContainer]}>
      <Image
        accessibilityLabel=""
        source={STATE_ARTWORK[artwork]}
        contentFit="contain"
        style={[styles.artwork, isCompact && styles.compactArtwork]}
      />
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <Column gap={6} style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 16, paddingVertical: 32 },
  compactContainer: { paddingTop: 0 },
  artwork: { width: 240, height: 180 },
  compactArtwork: { height: 130 },
  actions: { minWidth: 220, maxWidth: '100%', paddingTop: 12 },
});
