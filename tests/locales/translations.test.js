import * as en from '../../src/locales/en';
import * as ru from '../../src/locales/ru';
import * as tr from '../../src/locales/tr';

function listKeys(translations, prefix = '') {
  const keys = Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key.replace(/_(one|few|many|other)$/, '')
      : listKeys(value, `${prefix}${key}.`),
  );
  return [...new Set(keys)].sort();
}

describe('translations', () => {
  it.each(Object.entries({ tr, ru }))('has the English keys in %s', (_language, translations) => {
    expect(listKeys(translations)).toEqual(listKeys(en));
  });
});
