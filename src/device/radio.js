import { createVideoPlayer } from 'expo-video';
import { getStreamSource } from '../utils/streams';

function getPlaybackStatus({ status, playing }) {
  if (status === 'error') {
    return 'failed';
  }
  if (playing) {
    return 'playing';
  }
  return status === 'readyToPlay' ? 'paused' : 'loading';
}

export const radio = {
  /**
   * Plays the stream of `channel`, also in the background and with lock screen controls.
   * @param {(status: 'loading' | 'playing' | 'paused' | 'failed') => void} onStatusChange
   * @returns {() => void} Stops the stream.
   */
  playStream(channel, onStatusChange) {
    const player = createVideoPlayer(getStreamSource(channel));
    player.staysActiveInBackground = true;
    player.showNowPlayingNotification = true;
    player.audioMixingMode = 'doNotMix';
    player.keepScreenOnWhilePlaying = false;
    const subscriptions = ['statusChange', 'playingChange'].map((eventName) =>
      player.addListener(eventName, () => onStatusChange(getPlaybackStatus(player))),
    );
    player.play();

    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      player.pause();
      player.release();
    };
  },
};
