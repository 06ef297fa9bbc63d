import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'live-location';
const ANDROID_UPDATE_INTERVAL_MS = 10_000;

let positionListener = null;

async function stopUpdates() {
  positionListener = null;
  // `start` can run while this check is pending.
  if ((await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) && !positionListener) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

defineTask(TASK_NAME, async ({ data }) => {
  const coords = data?.locations?.at(-1)?.coords;
  if (!positionListener) {
    // The system restores the task after a restart, when no share may be running.
    await stopUpdates();
  } else if (coords) {
    await positionListener({ lat: coords.latitude, lng: coords.longitude });
  }
});

export const backgroundLocation = {
  /**
   * Calls `onPosition({ lat, lng })` until `stop`, with the screen locked too. It needs only the
   * foreground permission. Android shows `title` and `body` in a notification meanwhile.
   */
  start({ title, body, onPosition }) {
    positionListener = onPosition;
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: ANDROID_UPDATE_INTERVAL_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: true,
      },
    });
  },

  stop: stopUpdates,
};
