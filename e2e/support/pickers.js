import { getButton } from './fixtures.js';

function openPicker(page, label) {
  return getButton(page, new RegExp(`^${label}:`)).click();
}

/** Sets the DateTimeField `label` to a YYYY-MM-DD date or an HH:mm time. */
export async function chooseValue(page, label, value, doneLabel = 'Done') {
  await openPicker(page, label);
  const dialog = page.getByRole('dialog', { name: label });
  await dialog.locator('input').fill(value);
  await getButton(dialog, doneLabel).click();
}

/** Sets the LocationField `label` to the first geocoder result that starts with `name`. */
export async function choosePlace(page, label, name) {
  await openPicker(page, label);
  await page.getByRole('searchbox').fill(name);
  await getButton(page, new RegExp(`^${name}`))
    .first()
    .click();
}
