import { stopLocationShare, updateSharedPosition } from '../api/chat';
import { createMemberStore } from '../stores/persistedStore';
import { evictLocationShare } from './chatCache';

const POSITION_INTERVAL_MS = 30_000;

/**
 * `shares` are those for which this device sends positions. Their `deadline` and `lastSentAt` are
 * epoch milliseconds on the device's clock. `pendingStops` are stopped here but not yet on the server.
 */
export const useLocationSharingStore = createMemberStore('locationSharing', () => ({
  shares: [],
  pendingStops: [],
}));

const { getState, setState } = useLocationSharingStore;

function removeShares(shouldRemove) {
  const { shares } = getState();
  if (shares.some(shouldRemove)) {
    setState({ shares: shares.filter((share) => !shouldRemove(share)) });
  }
}

/** Starts sending positions for a share that the server has just created. */
export function registerShare({ id, conversationId, updatedAt, expiresAt }, peerName) {
  const now = Date.now();
  const deadline = now + Date.parse(expiresAt) - Date.parse(updatedAt);
  const otherShares = getState().shares.filter((share) => share.conversationId !== conversationId);
  setState({
    shares: [...otherShares, { id, conversationId, peerName, deadline, lastSentAt: now }],
  });
}

export function removeExpiredShares() {
  removeShares((share) => share.deadline <= Date.now());
}

/** Removes a share that the server has ended. */
export function handleShareEnded(share) {
  removeShares(({ id }) => id === share.id);
  evictLocationShare(share);
}

async function sendPositionToShare(share, position) {
  try {
    await updateSharedPosition(share.id, position);
  } catch (error) {
    // After any other failure, the next position replaces this one.
    if (error.status === 409) {
      handleShareEnded(share);
    }
  }
}

/** Sends `position` to each share that has had none for POSITION_INTERVAL_MS. It runs outside React. */
export async function sendPosition(position) {
  removeExpiredShares();
  const now = Date.now();
  const { shares } = getState();
  const dueShares = shares.filter((share) => now - share.lastSentAt >= POSITION_INTERVAL_MS);
  if (dueShares.length > 0) {
    setState({
      shares: shares.map((share) =>
        dueShares.includes(share) ? { ...share, lastSentAt: now } : share,
      ),
    });
    await Promise.all(dueShares.map((share) => sendPositionToShare(share, position)));
  }
}

async function sendStop(share) {
  await stopLocationShare(share.id);
  evictLocationShare(share);
  setState(({ pendingStops }) => ({
    pendingStops: pendingStops.filter(({ id }) => id !== share.id),
  }));
}

/** A stop that fails stays pending. */
export function sendPendingStops() {
  return Promise.allSettled(getState().pendingStops.map(sendStop));
}

/** Stops sending positions at once, also offline. */
export function stopShare({ id, conversationId }) {
  removeShares((share) => share.id === id);
  setState(({ pendingStops }) => ({ pendingStops: [...pendingStops, { id, conversationId }] }));
}

export function stopAllShares() {
  getState().shares.forEach(stopShare);
}
