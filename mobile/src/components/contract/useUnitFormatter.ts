import { useTranslation } from 'react-i18next';
import type { en } from '../../i18n/messages/contract';

/** Returns a function that translates a unit such as `US cent/bushel`. An unknown unit stays as it is. */
export function useUnitFormatter(): (unit: string, count?: number) => string {
  const { t } = useTranslation('contract');
  return (unit, count = 1) =>
    unit
      .split('/')
      .map(part => t(`units.${part as keyof typeof en.units}`, { count, defaultValue: part }))
      .join('/');
}
