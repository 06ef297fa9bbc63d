import { once } from 'node:events';
import http from 'node:http';
import { createApp } from './app.js';
import { config } from './config.js';
import { db } from './db.js';
import { startScheduler } from './jobs/scheduler.js';
import { logger } from './logger.js';
import { startRealtime } from './realtime/socketServer.js';
import { setSenders } from './senders/registry.js';
import { assertDatabaseReachable } from './utils/databaseSetup.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/**
 * Starts the HTTP server, the sockets and the jobs. On SIGINT or SIGTERM, running requests and
 * jobs finish before the process exits.
 * @param {{ senders: import('./senders/registry.js').Senders, middleware?: Function[] }} options
 */
export async function startServer({ senders, middleware }) {
  await assertDatabaseReachable();
  setSenders(senders);

  const httpServer = http.createServer(createApp({ middleware }));
  const realtime = startRealtime(httpServer);
  httpServer.listen(config.port);
  await once(httpServer, 'listening');
  const scheduler = startScheduler();
  logger.info({ port: config.port }, 'Server started');

  async function stopServer(signal) {
    logger.info({ signal }, 'Server stopping');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([realtime.close(), scheduler.stop()]);
    await db.destroy();
    process.exit(0);
  }
  process.once('SIGINT', stopServer);
  process.once('SIGTERM', stopServer);
}
