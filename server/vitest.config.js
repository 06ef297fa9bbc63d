import { defineConfig } from 'vitest/config';
import { getIsolatedSettings } from './dev/environment.js';

Object.assign(process.env, getIsolatedSettings('test'), {
  LOG_LEVEL: 'error',
  CODES_PER_CONTACT_PER_HOUR: '5',
  CODES_PER_IP_PER_HOUR: '30',
  // Neither UTC nor Turkey's zone, so a dependency on the process time zone fails a test.
  TZ: 'America/Los_Angeles',
});

const sharedOptions = {
  globalSetup: 'tests/support/globalSetup.js',
  setupFiles: 'tests/support/setup.js',
  // All test files share one database.
  fileParallelism: false,
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...sharedOptions,
          name: 'api',
          include: ['tests/**/*.test.js'],
          exclude: ['tests/system/**'],
        },
      },
      { test: { ...sharedOptions, name: 'system', include: ['tests/system/**/*.test.js'] } },
    ],
  },
});
