import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveMarket } from '../../api/market';
import Notice from '../common/Notice';

export default function StalePricesNotice({
  market,
}: {
  market?: LiveMarket;
}): ReactElement | null {
  const { t } = useTranslation();
  return market?.boardState === 'Stale' ? (
    <Notice tone="caution">{t('risk.stalePrices')}</Notice>
  ) : null;
}
