import { ScrollView, StyleSheet } from 'react-native';

/** A horizontally scrolling row of chips that reaches the screen's edges. */
export function ChipRow({ ref, children }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: 16, paddingTop: 8 },
});
