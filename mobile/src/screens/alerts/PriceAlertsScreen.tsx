import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../api/alerts';
import AlertForm from '../../components/alerts/AlertForm';
import AlertRow from '../../components/alerts/AlertRow';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ContractPickerSheet from '../../components/contract/ContractPickerSheet';
import CardList from '../../components/trade/CardList';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { useContractsBySymbol } from '../../store/market';

export default function PriceAlertsScreen({
  navigation,
  route,
}: RootScreenProps<'PriceAlerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatContractName } = useFormatters();
  const [symbol, setSymbol] = useState(route.params?.symbol);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const contracts = useContractsBySymbol();
  const contract = symbol ? contracts.get(symbol) : undefined;
  const alerts = useAlerts();
  const newestFirst = useMemo(
    () => alerts.data && [...alerts.data].sort((a, b) => b.createdAt - a.createdAt),
    [alerts.data],
  );

  const header = (
    <>
      <Card gap="md">
        <ListRow
          label={contract?.symbol ?? t('chooseContract')}
          hint={contract && formatContractName(contract)}
          tone={contract ? 'main' : 'gold'}
          onPress={() => setIsPickerOpen(true)}
        />
        {contract ? <AlertForm key={contract.symbol} contract={contract} /> : null}
        <AppText variant="caption" tone="secondary">
          {t('explanation')}
        </AppText>
      </Card>
      <AppText role="heading" variant="section">
        {t('listTitle')}
      </AppText>
    </>
  );
  return (
    <Screen
      hasPrices
      isScrollable={false}
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
    >
      <CardList
        source={alerts}
        items={newestFirst}
        getKey={alert => alert.id}
        renderItem={alert => <AlertRow key={alert.id} alert={alert} />}
        header={header}
        empty={<EmptyState icon={BellRing} title={t('empty.title')} hint={t('empty.hint')} />}
      />
      {isPickerOpen ? (
        <ContractPickerSheet
          onSelect={selected => setSymbol(selected.symbol)}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
