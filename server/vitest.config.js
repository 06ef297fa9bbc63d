import os from 'node:os';
import { defineConfig } from 'vitest/config';
import './dev/environment.js';

Object.assign(process.env, {
  LOG_LEVEL: 'error',
  CODES_PER_CONTACT_PER_HOUR: '5',
  CODES_PER_IP_PER_HOUR: '30',
  // Neither UTC nor Turkey's zone, so a dependency on the process time zone fails a test.
  TZ: 'America/Los_Angeles',
});

const sharedOptions = {
  setupFiles: ['tests/support/workerSettings.js', 'tests/support/setup.js'],
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    globalSetup: 'tests/support/globalSetup.js',
    maxWorkers: Math.min(os.availableParallelism(), 4),
    sequence: { setupFiles: 'list' },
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
