import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { nativeAdapters } from './src/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

registerRootComponent(() => <App adapters={nativeAdapters} apiUrl={apiUrl} />);
