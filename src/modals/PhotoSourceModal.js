import i18n from '../locales/i18n';
import { launchPhotoPicker, requestCameraPermission } from '../services/photos';
import { showErrorToast } from '../services/toast';
import { accents } from '../theme';
import { showActions } from './ActionsModal';
import { explainPermission } from './PermissionModal';

/** Asks for the camera permission, and explains it if it is denied. */
export async function ensureCameraPermission() {
  const isGranted = await requestCameraPermission();
  if (!isGranted) {
    explainPermission({
      icon: 'camera',
      title: i18n.t('media:cameraDeniedTitle'),
      message: i18n.t('media:cameraDeniedMessage'),
    });
  }
  return isGranted;
}

async function takePhoto() {
  return (await ensureCameraPermission()) ? launchPhotoPicker('camera', 1) : [];
}

/**
 * Lets the user take a photo or choose up to `maxCount` from the library.
 * @returns {Promise<import('../services/photos').LocalPhoto[]>}
 */
export async function pickPhotos(maxCount = 1) {
  const actions = [
    { icon: 'camera', label: i18n.t('media:takePhoto'), onPress: takePhoto },
    {
      icon: 'images',
      color: accents.violet,
      label: i18n.t('media:chooseFromLibrary'),
      onPress: () => launchPhotoPicker('library', maxCount),
    },
  ];
  try {
    return (await showActions({ title: i18n.t('media:addPhoto'), actions })) ?? [];
  } catch {
    showErrorToast(i18n.t('media:unreadable'));
    return [];
  }
}
