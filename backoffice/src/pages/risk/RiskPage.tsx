import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveMarket } from '../../api/market';
import Page from '../../components/common/Page';
import StalePricesNotice from '../../components/values/StalePricesNotice';
import AccountsCard from './AccountsCard';
import ExposureCard from './ExposureCard';
import GatewayCard from './GatewayCard';

export default function RiskPage(): ReactElement {
  const { t } = useTranslation();
  const market = useLiveMarket();
  return (
    <Page title={t('sections.risk')} description={t('risk.description')}>
      <StalePricesNotice market={market.data} />
      <GatewayCard market={market} />
      <AccountsCard market={market} />
      <ExposureCard />
    </Page>
  );
}
