import { type Locale, LOCALES } from '@phusa/core';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { getMessages } from './resources';

const STORAGE_KEY = 'locale';

i18next.on('languageChanged', locale => {
  document.documentElement.lang = locale;
});

void i18next.use(initReactI18next).init({
  lng: getInitialLocale(),
  fallbackLng: false,
  resources: { vi: { translation: getMessages('vi') }, en: { translation: getMessages('en') } },
  initAsync: false,
  // React renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

export function changeLocale(locale: Locale): void {
  localStorage.setItem(STORAGE_KEY, locale);
  void i18next.changeLanguage(locale);
}

function getInitialLocale(): Locale {
  const language = localStorage.getItem(STORAGE_KEY) ?? navigator.language;
  return LOCALES.find(locale => language.startsWith(locale)) ?? 'en';
}
