import { useRadioStore } from '../stores/radioStore';
import { STREAM_TIMEOUT_MS } from '../utils/streams';

let stopStream = null;
let loadingTimer = null;

function setStatus(status) {
  clearTimeout(loadingTimer);
  if (status === 'loading') {
    loadingTimer = setTimeout(() => endPlayback('failed'), STREAM_TIMEOUT_MS);
  }
  useRadioStore.setState({ status });
}

function endPlayback(status) {
  stopStream?.();
  stopStream = null;
  setStatus(status);
}

/** Closes the connection, so a paused station uses no data and resumes at the live position. */
export function pauseRadio() {
  endPlayback('paused');
}

/** @param {typeof import('../device/radio').radio} radio The device adapter. */
export function playRadio(radio, channel) {
  endPlayback('loading');
  useRadioStore.setState({ channel });
  stopStream = radio.playStream(channel, setStatus);
}

export function closeRadio() {
  pauseRadio();
  useRadioStore.setState({ channel: null });
}
