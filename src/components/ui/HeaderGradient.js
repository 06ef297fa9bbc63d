import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme';
import { ScreenStatusBar } from './ScreenStatusBar';

/** The turquoise top of a screen, which extends under the status bar. */
export function HeaderGradient({ children }) {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ paddingTop: top }}
    >
      <ScreenStatusBar />
      {children}
    </LinearGradient>
  );
}
