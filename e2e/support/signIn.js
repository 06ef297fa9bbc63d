import { expect } from './fixtures.js';

/** Reads the code for `contact` from the banner that the dev entry shows. */
export async function readSignInCode(page, contact) {
  const banner = page.getByTestId('dev-code-banner');
  await expect(banner).toContainText(contact);
  return (await banner.textContent()).slice(-6);
}
