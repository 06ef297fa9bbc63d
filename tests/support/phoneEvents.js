import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';
import { APP_URL_PREFIX } from '../../src/constants/links';

function callListeners(mockEmitter, eventName, payload) {
  const calls = mockEmitter.addEventListener.mock.calls.filter(([name]) => name === eventName);
  return act(async () => calls.forEach(([_name, listener]) => listener(payload)));
}

export function openDeepLink(path) {
  return callListeners(Linking, 'url', { url: `${APP_URL_PREFIX}${path.slice(1)}` });
}

/** @param {'active' | 'background'} status */
export function changeAppState(status) {
  return callListeners(AppState, 'change', status);
}

export function pressAndroidBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
