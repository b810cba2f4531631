import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import coach from './en/coach.json';
import common from './en/common.json';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { coach, common } } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities to the rider.
  interpolation: { escapeValue: false },
});

/** Translates a key outside React components. */
export const { t } = i18next;
