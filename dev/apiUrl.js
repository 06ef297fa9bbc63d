import Constants from 'expo-constants';
import { Platform } from 'react-native';

const port = process.env.EXPO_PUBLIC_API_PORT ?? 4000;

function getApiUrl() {
  if (Platform.OS === 'web') {
    // The end-to-end tests point the browser preview at their own server through localStorage.
    return localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${port}`;
  }
  const [expoHost] = Constants.expoConfig.hostUri.split(':');
  return `http://${expoHost}:${port}`;
}

/** The API runs on the machine that serves the bundle. */
export const apiUrl = getApiUrl();
