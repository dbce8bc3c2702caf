import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/common/Page';
import DesignatedBankCard from './DesignatedBankCard';
import RatesCard from './RatesCard';
import ThresholdsCard from './ThresholdsCard';

export default function SettingsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('sections.settings')} description={t('settings.description')}>
      <RatesCard />
      <div className="grid gap-4 xl:grid-cols-2">
        <ThresholdsCard />
        <DesignatedBankCard />
      </div>
    </Page>
  );
}
