import { create } from 'zustand';

/** The station in the mini player. `status` is loading, playing, paused or failed. */
export const useRadioStore = create(() => ({ channel: null, status: 'paused' }));

export function selectIsRadioOn({ status }) {
  return status === 'loading' || status === 'playing';
}
