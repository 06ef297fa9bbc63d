import i18n from '../locales/i18n';
import { joinDetails } from './format';

/** How long a stream may load before it counts as failed. */
export const STREAM_TIMEOUT_MS = 20_000;

/** Returns the expo-video source of a channel. The lock screen shows its title. */
export function getStreamSource({ streamUrl, name }) {
  return {
    uri: streamUrl,
    contentType: streamUrl.includes('.m3u8') ? 'hls' : 'auto',
    metadata: { title: name },
  };
}

/** Returns a line such as "News · English". */
export function describeChannel({ genre, language }) {
  return joinDetails(i18n.t(`channels:genres.${genre}`), i18n.t(`channels:languages.${language}`));
}
