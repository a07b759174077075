import type { Locale } from '@eixo/domain';
import { createInstance, type i18n } from 'i18next';

import * as english from './locales/en';
import * as portuguese from './locales/pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: { ...english } }, 'pt-BR': { translation: { ...portuguese } } },
    // React renders strings as text, and the `html` tag escapes them for documents.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  void instance.init();
  return instance;
}
