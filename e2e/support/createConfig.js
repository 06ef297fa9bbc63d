import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getIsolatedSettings } from '../../server/dev/environment.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/**
 * Creates a configuration that starts the dev server on a new database with the suffix `name`,
 * and serves the browser build of the app. Their ports are PORT + `portOffset` and the next one.
 */
export function createConfig({ name, portOffset, serverFlags = '', ...overrides }) {
  // The fixtures write to the same database as the server.
  Object.assign(process.env, getIsolatedSettings(name));
  const apiPort = Number(process.env.PORT) + portOffset;
  const appPort = apiPort + 1;
  const buildDirectory = `dist/${name}`;

  return defineConfig({
    outputDir: path.join(ROOT_DIRECTORY, 'test-results', name),
    fullyParallel: true,
    workers: Math.min(os.availableParallelism(), 4),
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
      apiUrl: `http://127.0.0.1:${apiPort}`,
      baseURL: `http://127.0.0.1:${appPort}`,
      viewport: { width: 390, height: 844 },
      locale: 'en',
      // Far from Turkey, so a dependency on the device's time zone fails a test.
      timezoneId: 'America/Los_Angeles',
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      contextOptions: { reducedMotion: 'reduce' },
      launchOptions: { executablePath: findChromium() },
    },
    webServer: [
      {
        command: `node dev/index.js --isolate ${name} ${serverFlags}`,
        cwd: path.join(ROOT_DIRECTORY, 'server'),
        env: { PORT: String(apiPort) },
        port: apiPort,
        timeout: 300_000,
      },
      {
        command: `npx expo export --platform web --no-minify --output-dir ${buildDirectory} dev && npx sirv dev/${buildDirectory} --single --quiet --host 127.0.0.1`,
        cwd: ROOT_DIRECTORY,
        env: { PORT: String(appPort), EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port: appPort,
        timeout: 300_000,
      },
    ],
    ...overrides,
  });
}
