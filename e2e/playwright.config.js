import { createConfig } from './support/createConfig.js';

export default createConfig({
  name: 'e2e',
  portOffset: 10,
  serverFlags: '--skip-samples',
  testMatch: '*.spec.js',
});
