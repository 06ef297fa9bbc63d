import { once } from 'node:events';
import net from 'node:net';
import { setTimeout } from 'node:timers/promises';

const MAX_ATTEMPT_COUNT = 600;
const RETRY_DELAY_MS = 100;

export async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export async function waitForPort(port) {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const socket = net.connect(port, '127.0.0.1');
    try {
      await once(socket, 'connect');
      return;
    } catch {
      await setTimeout(RETRY_DELAY_MS);
    } finally {
      socket.destroy();
    }
  }
  throw new Error(`Nothing is listening: port=${port}`);
}
