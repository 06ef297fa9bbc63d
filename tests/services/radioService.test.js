import { createVideoPlayer } from 'expo-video';
import { radio } from '../../src/device/radio';
import { closeRadio, playRadio } from '../../src/services/radioService';
import { useRadioStore } from '../../src/stores/radioStore';
import { STREAM_TIMEOUT_MS } from '../../src/utils/streams';
import { buildChannel } from '../support/guideFactories';

/** Starts a station on the native adapter, and returns its expo-video player. */
function startStation() {
  playRadio(radio, buildChannel());
  return createVideoPlayer.mock.results.at(-1).value;
}

function changePlayerState(player, state) {
  Object.assign(player, state);
  player.addListener.mock.calls.forEach(([_eventName, listener]) => listener());
}

afterEach(closeRadio);

describe('radio', () => {
  it('plays an HLS stream in the background', () => {
    const player = startStation();

    expect(createVideoPlayer).toHaveBeenCalledWith(expect.objectContaining({ contentType: 'hls' }));
    expect(player).toMatchObject({
      staysActiveInBackground: true,
      showNowPlayingNotification: true,
    });
    expect(player.play).toHaveBeenCalled();
  });

  it.each([
    [{ status: 'readyToPlay', playing: true }, 'playing'],
    [{ status: 'readyToPlay', playing: false }, 'paused'],
    [{ status: 'error' }, 'failed'],
  ])('reports the player state %j as %s', (state, expectedStatus) => {
    changePlayerState(startStation(), state);

    expect(useRadioStore.getState().status).toBe(expectedStatus);
  });

  it('releases the previous station', () => {
    const firstPlayer = startStation();

    startStation();

    expect(firstPlayer.release).toHaveBeenCalledTimes(1);
  });

  it('fails a stream that does not load within the timeout', () => {
    jest.useFakeTimers();
    startStation();

    jest.advanceTimersByTime(STREAM_TIMEOUT_MS);

    expect(useRadioStore.getState().status).toBe('failed');
  });
});
