import { createFakeSenders } from '../../dev/fakeSenders.js';
import { setSenders } from '../../src/senders/registry.js';
import { deliverOutbox } from '../../src/services/outboxService.js';

export const { senders: fakeSenders, sentMessages } = createFakeSenders();

export function resetSenders() {
  sentMessages.length = 0;
  setSenders(fakeSenders);
}

export function getLatestCode() {
  return sentMessages.at(-1).body.match(/\d{6}/)[0];
}

/** Runs the outbox job and returns every message sent in this test. */
export async function deliverMessages() {
  await deliverOutbox();
  return sentMessages;
}
