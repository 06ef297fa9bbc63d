import { useEffect } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import i18n from '../../locales/i18n';
import { cacheLocationShare, cacheMessage } from '../../services/chatCache';
import {
  handleShareEnded,
  removeExpiredShares,
  sendPendingStops,
  sendPosition,
  stopAllShares,
  useLocationSharingStore,
} from '../../services/locationSharing';
import { showErrorToast } from '../../services/toast';
import { useIsOffline } from '../useIsOffline';
import { useRealtimeEvent } from '../useRealtimeEvent';
import { useIsSharingLocation } from './useLocationShares';

const EXPIRY_CHECK_INTERVAL_MS = 1000;
const STOP_RETRY_INTERVAL_MS = 10_000;

function handleLocationFailure() {
  stopAllShares();
  showErrorToast(i18n.t('location.unavailable'));
}

function usePositionUpdates() {
  const { backgroundLocation } = useDevice();
  const isSharing = useIsSharingLocation();

  useEffect(() => {
    if (!isSharing) {
      return undefined;
    }
    backgroundLocation
      .start({
        title: i18n.t('chat:location.title'),
        body: i18n.t('chat:location.notification'),
        onPosition: sendPosition,
      })
      .catch(handleLocationFailure);
    const timer = setInterval(removeExpiredShares, EXPIRY_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      backgroundLocation.stop();
    };
  }, [backgroundLocation, isSharing]);
}

function usePendingStops() {
  const isOffline = useIsOffline();
  const latestStopId = useLocationSharingStore((state) => state.pendingStops.at(-1)?.id);

  useEffect(() => {
    if (!latestStopId || isOffline) {
      return undefined;
    }
    sendPendingStops();
    const timer = setInterval(sendPendingStops, STOP_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline, latestStopId]);
}

/** Applies chat events to the cache and runs this device's location shares. Mount it once. */
export function useChatSync() {
  useRealtimeEvent('message:created', cacheMessage);
  useRealtimeEvent('location:updated', cacheLocationShare);
  useRealtimeEvent('location:ended', handleShareEnded);
  usePositionUpdates();
  usePendingStops();
}
