import { formatVnd, getDeviceLocale, type Locale } from '@phusa/core';
import { createInstance } from 'i18next';
import { formatDateTime, formatTime } from './dates';
import { getResources } from './resources';

export const i18n = createInstance();

void i18n.init({
  lng: getDeviceLocale(),
  fallbackLng: false,
  defaultNS: 'common',
  resources: { vi: getResources('vi'), en: getResources('en') },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

// Used in messages as {{amountVnd, vnd}} and {{retryAt, time}}.
i18n.services.formatter?.add('vnd', (value, language) => formatVnd(value, language as Locale));
i18n.services.formatter?.add('time', value => formatTime(value));
i18n.services.formatter?.add('timestamp', (value, language) =>
  formatDateTime(value, language as Locale),
);
