import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as ru from './ru';
import * as tr from './tr';

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', tr: 'Türkçe', ru: 'Русский' };

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en, tr, ru },
  // React Native renders strings as text.
  interpolation: { escapeValue: false },
});

function getDeviceLanguage() {
  return (
    getLocales().find(({ languageCode }) => languageCode in LANGUAGE_NAMES)?.languageCode ?? 'en'
  );
}

/** @param {'system' | 'en' | 'tr' | 'ru'} preference */
export function applyLanguage(preference) {
  const language = preference === 'system' ? getDeviceLanguage() : preference;
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
}

export default i18n;
