import { createConfig } from '../support/createConfig.js';

export default createConfig({
  name: 'screenshots',
  portOffset: 20,
  testMatch: '*.capture.js',
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'russian-320', use: { locale: 'ru', viewport: { width: 320, height: 690 } } },
  ],
});
