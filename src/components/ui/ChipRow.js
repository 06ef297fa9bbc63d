import { ScrollView, StyleSheet } from 'react-native';

export const CHIP_GAP = 8;
export const CHIP_ROW_PADDING = 16;

/** A horizontally scrolling row of chips that reaches the screen's edges. */
export function ChipRow(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: CHIP_GAP, paddingHorizontal: CHIP_ROW_PADDING, paddingTop: 8 },
});
