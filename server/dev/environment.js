import path from 'node:path';
import dotenv from 'dotenv';

// Import this module before any module of src/. The process environment takes precedence over
// server/.env, which takes precedence over defaults.env.
for (const fileName of ['../.env', 'defaults.env']) {
  dotenv.config({ path: new URL(fileName, import.meta.url), quiet: true });
}

/** Returns settings for a separate database on the same MySQL server, and its media directory. */
export function getIsolatedSettings(suffix) {
  const databaseUrl = new URL(process.env.DATABASE_URL);
  // A child process inherits settings that are already isolated.
  if (!databaseUrl.pathname.endsWith(`_${suffix}`)) {
    databaseUrl.pathname += `_${suffix}`;
  }
  return {
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: path.join(import.meta.dirname, `../storage/media_${suffix}`),
  };
}
