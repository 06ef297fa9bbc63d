import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../theme';
import { useIsOffline } from './useIsOffline';

/** Returns a RefreshControl that spins until `onRefresh` settles, or undefined without it. */
export function useRefreshControl(onRefresh) {
  const colors = useColors();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
