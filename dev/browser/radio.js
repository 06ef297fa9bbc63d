const STATUS_BY_EVENT = {
  waiting: 'loading',
  playing: 'playing',
  pause: 'paused',
  error: 'failed',
};

/** In a browser, expo-video plays only through a mounted view. */
export const radio = {
  playStream({ streamUrl }, onStatusChange) {
    const audio = new Audio(streamUrl);
    const controller = new AbortController();
    for (const [eventName, status] of Object.entries(STATUS_BY_EVENT)) {
      audio.addEventListener(eventName, () => onStatusChange(status), {
        signal: controller.signal,
      });
    }
    audio.autoplay = true;

    return () => {
      controller.abort();
      audio.removeAttribute('src');
      audio.load();
    };
  },
};
