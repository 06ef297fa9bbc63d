import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { apiUrl } from './apiUrl';
import { CodeBanner } from './CodeBanner';
import { fakePushService } from './fakePushService';

// require() evaluates only one set of adapters: react-native-maps throws in a browser.
const platformAdapters =
  Platform.OS === 'web'
    ? require('./browser').browserAdapters
    : require('../src/device').nativeAdapters;
const adapters = { ...platformAdapters, pushService: fakePushService };

registerRootComponent(() => (
  <>
    <App adapters={adapters} apiUrl={apiUrl} />
    <CodeBanner />
  </>
));
