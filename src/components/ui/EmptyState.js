import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { STATE_ARTWORK } from '../../constants/artwork';
import { Column } from './Column';
import { Text } from './Text';

/** `artwork` is a key of STATE_ARTWORK. `children` are the buttons for the next step. */
export function EmptyState({ artwork = 'search', title, message, children }) {
  return (
    <Column align="center" gap={8} style={styles.container}>
      <Image
        accessibilityLabel=""
        source={STATE_ARTWORK[artwork]}
        contentFit="contain"
        style={styles.artwork}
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
  artwork: { width: 240, height: 180 },
  actions: { minWidth: 220, maxWidth: '100%', paddingTop: 12 },
});
