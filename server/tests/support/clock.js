import { vi } from 'vitest';
import { addToNow } from '../../src/utils/turkeyTime.js';

/** Freezes `Date` at `instant`. Timers keep running. */
export function setTime(instant) {
  vi.useFakeTimers({ toFake: ['Date'] });
  vi.setSystemTime(new Date(instant));
}

export function advanceTime(amount, unit) {
  setTime(addToNow(amount, unit));
}
