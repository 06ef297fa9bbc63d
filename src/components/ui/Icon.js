import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../theme';

/** A decorative Ionicon. `color` is a key of the theme's colours, or an accent. */
export function Icon({ name, size = 22, color = 'text' }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} />;
}
