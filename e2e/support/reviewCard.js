import { getButton, getText } from './fixtures.js';

/** Locates one card of a moderation queue, which parallel tests share. */
export function getReviewCard(page, title) {
  return page
    .locator('div')
    .filter({ has: getText(page, title) })
    .filter({ has: getButton(page, 'Approve') })
    .last();
}
