// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatNumber } from '@/engine/scene/number-format';
import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { fr } from '@/locales/fr';
import { it } from '@/locales/it';
import { DEFAULT_LANGUAGE, type Language } from '@/locales/languages';

export const resources: Record<Language, typeof en> = { en, es, fr, it };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  // Otherwise every `t` call canonicalises the whole tag twice, which is a Java call on Android.
  load: 'languageOnly',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React Native never interprets text as markup.
  interpolation: { escapeValue: false },
});

// The built-in format takes its separators from the language, not from the device.
i18n.services.formatter?.add('number', (value: number, locale = DEFAULT_LANGUAGE) =>
  formatNumber(value, undefined, locale),
);
