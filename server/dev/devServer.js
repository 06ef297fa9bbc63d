import cors from 'cors';
import { db } from '../src/db.js';
import { startServer } from '../src/server.js';
import { prepareDatabase } from './database.js';
import { createFakeSenders, createMessageRouter } from './fakeSenders.js';
import { rewriteMediaOrigin } from './mediaOrigin.js';
import { loadSamples } from './samples/index.js';

function printMessage({ channel, to, body }) {
  console.log(`[${channel} to ${to}] ${body}`);
}

export async function startDevServer({ shouldReset, hasSamples }) {
  await prepareDatabase({ shouldReset });
  await db.seed.run();
  if (hasSamples) {
    await loadSamples();
  }
  const { senders, sentMessages } = createFakeSenders({ onSend: printMessage });
  await startServer({
    senders,
    middleware: [cors({ maxAge: 600 }), rewriteMediaOrigin, createMessageRouter(sentMessages)],
  });
  console.log(`Turkuaz API: http://localhost:${process.env.PORT}`);
  // Tells the root `npm run dev` process to start Expo.
  process.send?.({ port: process.env.PORT });
}
