import { createAdapter } from '@socket.io/redis-streams-adapter';
import { Redis } from 'ioredis';
import { config } from '../config.js';
import { UnauthorizedError } from '../errors.js';
import { logger } from '../logger.js';
import { authenticateToken } from '../services/sessionService.js';
import { getSessionRoom, getUserRoom, io } from './emitter.js';

async function authenticateSocket(socket, next) {
  try {
    const { id, sessionId } = await authenticateToken(String(socket.handshake.auth.token));
    socket.data = { userId: id, sessionId };
    next();
  } catch (error) {
    next(new Error(error instanceof UnauthorizedError ? error.code : 'unavailable'));
  }
}

function handleConnection(socket) {
  socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
}

function connectRedis() {
  const redis = new Redis(config.redisUrl);
  redis.on('error', (error) => logger.warn({ error }, 'Redis connection failed'));
  return redis;
}

/** Attaches socket.io to `httpServer`. The returned `close` also closes `httpServer`. */
export function startRealtime(httpServer) {
  const redis = config.redisUrl ? connectRedis() : null;
  if (redis) {
    io.adapter(createAdapter(redis));
  }
  io.use(authenticateSocket);
  io.on('connection', handleConnection);
  io.attach(httpServer);

  return {
    async close() {
      await io.close();
      redis?.disconnect();
    },
  };
}
