import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './locales/en/account.json';
import common from './locales/en/common.json';
import companion from './locales/en/companion.json';
import history from './locales/en/history.json';
import onboarding from './locales/en/onboarding.json';
import patterns from './locales/en/patterns.json';
import ritual from './locales/en/ritual.json';
import settings from './locales/en/settings.json';
import thankful from './locales/en/thankful.json';
import today from './locales/en/today.json';

const en = {
  account,
  common,
  companion,
  history,
  onboarding,
  patterns,
  ritual,
  settings,
  thankful,
  today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = i18next.use(initReactI18next);

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows strings as text, so escaping would only alter them.
  interpolation: { escapeValue: false },
});
