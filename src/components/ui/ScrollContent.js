import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';

/** The scrolling body of a screen, with standard padding and optional pull to refresh. */
export function ScrollContent({ onRefresh, contentStyle, ...props }) {
  const paddingBottom = useBottomInset() + 24;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: 16, paddingTop: 16 },
});
