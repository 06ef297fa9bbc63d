import { once } from 'node:events';
import http from 'node:http';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { afterAll, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.js';
import { startRealtime } from '../../src/realtime/socketServer.js';

const httpServer = http.createServer(createApp({ validateResponses: true }));
const realtime = startRealtime(httpServer);
await once(httpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => realtime.close());

const API_URL = `http://127.0.0.1:${httpServer.address().port}`;

/** Returns an HTTP client that sends `token`, or a guest's client. */
export function createClient(token, url = API_URL) {
  const client = supertest.agent(url);
  return token ? client.set('Authorization', `Bearer ${token}`) : client;
}

export const guestApi = createClient();

/** Opens a socket that closes when the test ends. Rejects if the handshake is refused. */
export function connectSocket({ token }, url = API_URL) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

export async function listNotifications(user) {
  const response = await user.api.get('/notifications').expect(200);
  return response.body.items;
}
