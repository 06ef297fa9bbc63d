import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the bottom safe-area inset, or 0 in a tab, where the tab bar covers that area. */
export function useBottomInset() {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
}

export const ActivityBarsHeightContext = createContext(0);

/** Returns the height below a screen's bottom controls that an open keyboard may cover. */
export function useKeyboardOffset() {
  return useBottomInset() + useContext(ActivityBarsHeightContext);
}
