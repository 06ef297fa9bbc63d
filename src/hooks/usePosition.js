import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { explainPermission } from '../modals/PermissionModal';
import { requestPosition } from '../services/position';
import { showErrorToast } from '../services/toast';

const usePositionStore = create(() => ({ position: null }));

/** Returns the position that the user last shared while the app was running, or null. */
export function useLastPosition() {
  return usePositionStore((state) => state.position);
}

/** `locateUser` resolves to the position, or to undefined after it has told the user the cause. */
export function useLocateUser() {
  const { t } = useTranslation();
  const [isLocating, setIsLocating] = useState(false);

  async function locateUser() {
    setIsLocating(true);
    const { position, failure } = await requestPosition();
    setIsLocating(false);
    if (position) {
      usePositionStore.setState({ position });
    } else if (failure === 'denied') {
      explainPermission({
        icon: 'location',
        title: t('location.deniedTitle'),
        message: t('location.deniedMessage'),
      });
    } else {
      showErrorToast(t('location.unavailable'));
    }
    return position;
  }

  return { locateUser, isLocating };
}
