import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 10_000;

async function readPosition() {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Position request timed out: timeoutMs=${POSITION_TIMEOUT_MS}`)),
      POSITION_TIMEOUT_MS,
    );
  });
  try {
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      timeout,
    ]);
    return { lat: coords.latitude, lng: coords.longitude };
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Asks for the location permission and reads the position once.
 * @returns {Promise<{ position?: { lat: number, lng: number }, failure?: 'denied' | 'unavailable' }>}
 */
export async function requestPosition() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) {
    return { failure: 'denied' };
  }
  try {
    return { position: await readPosition() };
  } catch {
    return { failure: 'unavailable' };
  }
}
