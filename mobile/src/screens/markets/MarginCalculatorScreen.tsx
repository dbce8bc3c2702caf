import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CalculatorForm from '../../components/calculator/CalculatorForm';
import EmptyState from '../../components/common/EmptyState';
import PendingState from '../../components/common/PendingState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ContractPickerSheet from '../../components/contract/ContractPickerSheet';
import type { RootScreenProps } from '../../navigation/types';
import { useContracts, useContractsBySymbol } from '../../store/market';

export default function MarginCalculatorScreen({
  navigation,
  route,
}: RootScreenProps<'MarginCalculator'>): ReactElement {
  const { t } = useTranslation('calculator');
  const [symbol, setSymbol] = useState(route.params?.symbol);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const listing = useContracts();
  const contracts = useContractsBySymbol();
  const contract = symbol === undefined ? undefined : contracts.get(symbol);
  const openPicker = (): void => setIsPickerOpen(true);

  function renderContent(): ReactElement {
    if (!listing.data) {
      return <PendingState source={listing} />;
    }
    if (!contract) {
      return (
        <EmptyState
          icon={Calculator}
          title={t('empty.title')}
          hint={t('empty.hint')}
          action={{ label: t('empty.action'), onPress: openPicker }}
        />
      );
    }
    return (
      <CalculatorForm
        // Typed prices belong to one contract, so another contract starts a new form.
        key={contract.symbol}
        contract={contract}
        onChangeContract={openPicker}
        onOpenTicket={params => navigation.navigate('OrderTicket', params)}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      {renderContent()}
      {isPickerOpen ? (
        <ContractPickerSheet
          onSelect={selected => setSymbol(selected.symbol)}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
