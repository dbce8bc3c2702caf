export const LOCALES = ['vi', 'en'] as const;

export type Locale = (typeof LOCALES)[number];

/** Vietnamese on a device set to Vietnamese, otherwise English. */
export function getDeviceLocale(): Locale {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('vi') ? 'vi' : 'en';
}
