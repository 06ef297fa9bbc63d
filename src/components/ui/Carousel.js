import { ScrollView, StyleSheet } from 'react-native';

/** A horizontally scrolling row of cards that extends into its parent's 16-point padding. */
export function Carousel({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -16, marginVertical: -8 },
  content: { gap: 12, paddingHorizontal: 16, paddingVertical: 8 },
});
