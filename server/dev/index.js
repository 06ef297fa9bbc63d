import { parseArgs } from 'node:util';
import { getIsolatedSettings } from './environment.js';

// --isolate NAME   Use a new, empty database whose name ends in _NAME.
// --skip-samples   Load the reference seeds only.
const { values } = parseArgs({
  options: { isolate: { type: 'string' }, 'skip-samples': { type: 'boolean' } },
});
if (values.isolate) {
  Object.assign(process.env, getIsolatedSettings(values.isolate));
}

// src/config.js reads the environment when it is imported.
const { startDevServer } = await import('./devServer.js');
await startDevServer({ shouldReset: Boolean(values.isolate), hasSamples: !values['skip-samples'] });
