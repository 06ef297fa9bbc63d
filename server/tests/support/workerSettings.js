import { getIsolatedSettings } from '../../dev/environment.js';

// Each worker has its own database and media directory.
Object.assign(process.env, getIsolatedSettings(`test${process.env.VITEST_POOL_ID}`));
