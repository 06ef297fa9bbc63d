import fs from 'node:fs';
import path from 'node:path';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listEntries(translations, prefix) {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

/** Returns `[key, text]` for every text of `language`. */
function readEntries(localeDirectory, language) {
  const directory = path.join(localeDirectory, language);
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) =>
      listEntries(JSON.parse(fs.readFileSync(path.join(directory, fileName))), `${fileName}:`),
    );
}

function listUniqueValues(values) {
  return [...new Set(values)].sort();
}

function listKeys(entries) {
  return listUniqueValues(entries.map(([key]) => key.replace(PLURAL_SUFFIX, '')));
}

function listPlaceholders(entries) {
  return listUniqueValues(
    entries.flatMap(([key, text]) =>
      (text.match(/\{\{\w+/g) ?? []).map((name) => `${key.replace(PLURAL_SUFFIX, '')} ${name}`),
    ),
  );
}

describe.each(['src/locales', 'server/src/locales'])('translations in %s', (localeDirectory) => {
  const englishEntries = readEntries(localeDirectory, 'en');

  it.each(['tr', 'ru'])('has the English keys in %s', (language) => {
    expect(listKeys(readEntries(localeDirectory, language))).toEqual(listKeys(englishEntries));
  });

  it.each(['tr', 'ru'])('has the English placeholders in %s', (language) => {
    expect(listPlaceholders(readEntries(localeDirectory, language))).toEqual(
      listPlaceholders(englishEntries),
    );
  });

  it('has every Russian plural form', () => {
    const keys = readEntries(localeDirectory, 'ru').map(([key]) => key);
    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) => ['_one', '_few', '_many'].map((form) => key.replace(PLURAL_SUFFIX, form)));

    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });
});
