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
