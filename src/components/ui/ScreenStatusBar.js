import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useIsDarkMode } from '../../theme';

/** Sets the status bar's text colour while its screen is focused. */
export function ScreenStatusBar({ isOverImage = false }) {
  const isFocused = useIsFocused();
  const isDarkMode = useIsDarkMode();
  return isFocused && <StatusBar style={isOverImage || isDarkMode ? 'light' : 'dark'} />;
}
