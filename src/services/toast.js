import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function showToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  showToast('success', message);
}

export function showErrorToast(message) {
  showToast('error', message);
}

export function hideToast() {
  Toast.hide();
}
