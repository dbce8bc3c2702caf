import { type Contract, formatAveragePrice, MISSING_VALUE } from '@phusa/core';
import { useCachedDocument } from '../../api/listeners';
import { useLocale } from '../../i18n';

type Props = { symbol: string; ticks: number | null };

export default function Price({ symbol, ticks }: Props): string {
  const locale = useLocale();
  const { data: contract } = useCachedDocument<Contract>(`contracts/${symbol}`);
  return contract ? formatAveragePrice(ticks, contract.tickSize, locale) : MISSING_VALUE;
}
