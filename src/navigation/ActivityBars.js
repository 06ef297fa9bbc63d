import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer, useIsMiniPlayerVisible } from '../components/channels/MiniPlayer';
import { LocationSharingBar } from '../components/chat/LocationSharingBar';
import { Column } from '../components/ui';
import { useIsSharingLocation } from '../hooks/chat/useLocationShares';
import { ActivityBarsHeightContext } from '../hooks/useBottomInset';
import { useColors } from '../theme';

/** Shows the bars of running activities below every screen. They take over the bottom safe area. */
export function ActivityBars({ children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const isSharingLocation = useIsSharingLocation();
  const hasBar = useIsMiniPlayerVisible() || isSharingLocation;

  return (
    <>
      <SafeAreaInsetsContext value={hasBar ? { ...insets, bottom: 0 } : insets}>
        <ActivityBarsHeightContext value={hasBar ? height : 0}>
          <Column fill>{children}</Column>
        </ActivityBarsHeightContext>
      </SafeAreaInsetsContext>
      {hasBar && (
        <View
          style={{ paddingBottom: insets.bottom, backgroundColor: colors.surface }}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        >
          <LocationSharingBar />
          <MiniPlayer />
        </View>
      )}
    </>
  );
}
