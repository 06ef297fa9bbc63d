import { Text as NativeText } from 'react-native';
import { typography, useColors } from '../../theme';

/** `variant` is a key of `typography`, and `color` a key of the theme's colours. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={1.8}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
