import { formatPercent } from '@phusa/core';
import { useLocale } from '../../i18n';

export default function MarginRatio({
  ratio = null,
}: {
  ratio: number | null | undefined;
}): string {
  return formatPercent(ratio === null ? null : ratio * 100, useLocale(), { decimals: 1 });
}
