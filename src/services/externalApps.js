import * as Clipboard from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import i18n from '../locales/i18n';
import { showErrorToast, showSuccessToast } from './toast';

export async function openExternalUrl(url) {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast(i18n.t('errors.cannotOpen'));
  }
}

export function callPhone(phone) {
  return openExternalUrl(`tel:${phone.replaceAll(' ', '')}`);
}

export function openDirections({ lat, lng }) {
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });
  return openExternalUrl(url);
}

export async function copyText(text) {
  await Clipboard.setStringAsync(text);
  showSuccessToast(i18n.t('copied'));
}
