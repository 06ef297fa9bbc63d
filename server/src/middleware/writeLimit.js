import { config } from '../config.js';
import { createRateLimit } from '../services/rateLimitService.js';

const consumeWrite = createRateLimit({
  name: 'write',
  maxCount: config.writesPerMinute,
  windowSeconds: 60,
});

export async function limitWrites(request, _response, next) {
  if (request.method !== 'GET') {
    await consumeWrite(request.user?.id ?? request.ip);
  }
  next();
}
