import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as english from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...english } } },
  // React renders strings as text, so HTML escaping would only corrupt names such as N'Golo.
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});
