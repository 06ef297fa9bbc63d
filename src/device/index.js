import { Appearance, Linking, Share } from 'react-native';
import { backgroundLocation } from './backgroundLocation';
import { calendar } from './calendar';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { MapView } from './MapView';
import { notifications } from './notifications';
import { radio } from './radio';
import { secureStore } from './secureStore';
import { WebView } from './WebView';

/**
 * @typedef {object} PushService
 * @property {() => Promise<string>} register Returns this device's push token.
 * @property {(listener: (message: { title: string, body: string, link: string }) => void) => () => void} onMessage
 *   Subscribes to incoming messages, and returns a function that unsubscribes.
 */

export const nativeAdapters = {
  DateTimePicker,
  MapView,
  WebView,
  backgroundLocation,
  calendar,
  files,
  notifications,
  radio,
  secureStore,
  /** @type {PushService | null} Null until a push vendor is added: see docs/operations.md. */
  pushService: null,
  createFilePart: async ({ uri, mimeType }) => ({
    uri,
    type: mimeType,
    name: uri.split('/').pop(),
  }),
  openSettings: () => Linking.openSettings(),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  shareText: (message) => Share.share({ message }),
};
