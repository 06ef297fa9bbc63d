import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';
import { darkColors, lightColors } from './colors';

export { accents, avatarColors, getTint } from './colors';
export { fonts, typography } from './typography';

export const radii = { control: 14, card: 16, sheet: 24, pill: 999 };

export const shadows = {
  card: '0 2px 8px rgba(16, 32, 31, 0.06)',
  floating: '0 3px 12px rgba(16, 32, 31, 0.2)',
  pin: '0 1px 4px rgba(16, 32, 31, 0.35)',
};

export const MIN_TOUCH_SIZE = 44;

export function useIsDarkMode() {
  const systemScheme = useColorScheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  return (appearance === 'system' ? systemScheme : appearance) === 'dark';
}

export function useColors() {
  return useIsDarkMode() ? darkColors : lightColors;
}

/** Creates a style sheet per appearance, and returns a hook that selects the current one. */
export function createThemedStyles(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
