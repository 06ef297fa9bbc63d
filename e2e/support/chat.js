import { getButton, getField } from './fixtures.js';

export async function sendText(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}
