import { View } from 'react-native';

/** Lays out its children vertically. With `fill`, it takes the remaining space of its parent. */
export function Column({ gap = 0, align, fill = false, style, ...props }) {
  return <View style={[{ gap, alignItems: align }, fill && { flex: 1 }, style]} {...props} />;
}
