import { View } from 'react-native';

/** Lays out its children horizontally. */
export function Row({ gap = 8, align = 'center', justify, wrap = false, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    gap,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, style]} {...props} />;
}
