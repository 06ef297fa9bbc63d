import fs from 'node:fs';
import i18next from 'i18next';
import { merge } from 'lodash-es';

export const LANGUAGES = ['en', 'tr', 'ru'];

function readTranslations(language) {
  const directory = new URL(`locales/${language}/`, import.meta.url);
  const areas = fs
    .readdirSync(directory)
    .map((fileName) => JSON.parse(fs.readFileSync(new URL(fileName, directory), 'utf8')));
  return merge({}, ...areas);
}

export const i18n = i18next.createInstance();

await i18n.init({
  fallbackLng: 'en',
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: readTranslations(language) }]),
  ),
  // Every message is sent as JSON or plain text, never as HTML.
  interpolation: { escapeValue: false },
});

export function translateText(language, key, params = {}) {
  return i18n.t(key, {
    lng: language,
    count: params.count,
    context: params.context,
    replace: params,
  });
}
