import { type Contract, getPriceDecimals } from '@phusa/core';
import { useFormatters } from '../../i18n/useFormatters';
import { useUnitFormatter } from './useUnitFormatter';

/** Returns the size of one lot with its unit, such as "5,000 bushels". */
export function useContractSizeText({ contractSize, sizeUnit }: Contract): string {
  const { formatNumber } = useFormatters();
  const formatUnit = useUnitFormatter();
  const size = formatNumber(contractSize, { decimals: getPriceDecimals(contractSize) });
  return `${size} ${formatUnit(sizeUnit, contractSize)}`;
}
