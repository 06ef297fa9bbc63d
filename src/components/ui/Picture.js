import { Image } from 'expo-image';
import { useColors } from '../../theme';

/** A cached image with a placeholder colour. It is decorative unless it has a `label`. */
export function Picture({ source, label = '', style, ...props }) {
  const colors = useColors();
  return (
    <Image
      source={source}
      recyclingKey={String(source)}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      contentFit="cover"
      style={[{ backgroundColor: colors.border }, style]}
      {...props}
    />
  );
}
