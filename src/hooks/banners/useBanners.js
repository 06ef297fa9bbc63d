import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { Dimensions } from 'react-native';
import { countBannerTap, countBannerView, listBanners } from '../../api/banners';
import { useArea } from '../catalog/useArea';

// The server shuffles the banners, so refetching on every mount would swap one that is on screen.
const STALE_TIME_MS = 10 * 60 * 1000;
const VISIBILITY_CHECK_INTERVAL_MS = 1000;
const SILENT = { meta: { isSilent: true } };

/** Returns the banner for a slot, or undefined. Slots get different banners while there are enough. */
export function useBanner(slotIndex) {
  const { city } = useArea();
  const { data } = useQuery({
    queryKey: ['banners', city],
    queryFn: () => listBanners({ city }),
    staleTime: STALE_TIME_MS,
    retry: false,
  });
  return data?.items[slotIndex % data.items.length];
}

export function useCountBannerTap() {
  return useMutation({ mutationFn: countBannerTap, ...SILENT });
}

/**
 * Returns a ref for a banner's view. When the user leaves the screen, one view is counted if the
 * middle of the banner was in the window during the visit.
 */
export function useBannerViewCounter(bannerId) {
  const viewRef = useRef(null);
  const { mutate: countView } = useMutation({ mutationFn: countBannerView, ...SILENT });

  useFocusEffect(
    useCallback(() => {
      let wasVisible = false;
      const timer = setInterval(() => {
        viewRef.current?.measureInWindow((_x, y, _width, height) => {
          const middle = y + height / 2;
          if (height > 0 && middle > 0 && middle < Dimensions.get('window').height) {
            wasVisible = true;
            clearInterval(timer);
          }
        });
      }, VISIBILITY_CHECK_INTERVAL_MS);

      return () => {
        clearInterval(timer);
        if (wasVisible) {
          countView(bannerId);
        }
      };
    }, [bannerId, countView]),
  );
  return viewRef;
}
