import * as ImagePicker from 'expo-image-picker';
import i18n from '../locales/i18n';
import { showErrorToast } from '../services/toast';
import { accents } from '../theme';
import { showActions } from './ActionsModal';
import { ensureCameraPermission } from './PhotoSourceModal';

function launchVideoPicker(maxSeconds) {
  const options = {
    mediaTypes: ['videos'],
    videoMaxDuration: maxSeconds,
    shouldDownloadFromNetwork: true,
  };
  return showActions({
    title: i18n.t('media:video.add'),
    actions: [
      {
        icon: 'videocam',
        label: i18n.t('media:video.record'),
        onPress: async () =>
          (await ensureCameraPermission()) ? ImagePicker.launchCameraAsync(options) : undefined,
      },
      {
        icon: 'images',
        color: accents.violet,
        label: i18n.t('media:chooseFromLibrary'),
        onPress: () => ImagePicker.launchImageLibraryAsync(options),
      },
    ],
  });
}

/** `videoMaxDuration` limits only a recording, so a video from the library is checked here. */
function findLimitError({ duration, fileSize }, { maxSeconds, maxMegabytes }) {
  if (Math.round(duration / 1000) > maxSeconds) {
    return i18n.t('media:video.tooLong', { seconds: maxSeconds });
  }
  if (fileSize > maxMegabytes * 1024 * 1024) {
    return i18n.t('media:video.tooLarge', { megabytes: maxMegabytes });
  }
  return undefined;
}

/**
 * Lets the user record a video or choose one from the library.
 * @param {{ maxSeconds: number, maxMegabytes: number }} limits
 * @returns {Promise<{ uri: string, mimeType: string } | undefined>}
 */
export async function pickVideo(limits) {
  const result = await launchVideoPicker(limits.maxSeconds).catch(() =>
    showErrorToast(i18n.t('media:video.unreadable')),
  );
  const asset = result?.assets?.[0];
  const errorMessage = asset && findLimitError(asset, limits);
  if (errorMessage) {
    showErrorToast(errorMessage);
    return undefined;
  }
  return asset && { uri: asset.uri, mimeType: asset.mimeType ?? 'video/mp4' };
}
