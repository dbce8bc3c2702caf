import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import PendingState from '../../components/common/PendingState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import OrderTicket from '../../components/ticket/OrderTicket';
import { useOrderContext } from '../../components/ticket/useOrderContext';
import type { RootScreenProps } from '../../navigation/types';
import { useContracts } from '../../store/market';
import { useAccount } from '../../store/portfolio';

export default function OrderTicketScreen({
  navigation,
  route: { params },
}: RootScreenProps<'OrderTicket'>): ReactElement {
  const { t } = useTranslation(['ticket', 'trade']);
  const contracts = useContracts();
  const account = useAccount();
  const context = useOrderContext(params.symbol);
  const contract = context?.market.contracts.get(params.symbol);

  if (context && contract) {
    return (
      <OrderTicket
        params={params}
        contract={contract}
        context={context}
        onBack={navigation.goBack}
        onPlaced={segment => navigation.popTo('Tabs', { screen: 'Trade', params: { segment } })}
      />
    );
  }
  const marketsAction = {
    label: t('trade:goToMarkets'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Markets' }),
  };
  return (
    <Screen header={<ScreenHeader title={params.symbol} onBack={navigation.goBack} />}>
      {context && contracts.data ? (
        <EmptyState
          icon={SearchX}
          title={t('unknownContract.title')}
          hint={t('unknownContract.hint')}
          action={marketsAction}
        />
      ) : (
        <PendingState source={contracts.data ? account : contracts} rowHeight={120} />
      )}
    </Screen>
  );
}
