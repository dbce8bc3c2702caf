import type { Contract } from '@phusa/core';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWatchlist } from '../../api/watchlist';
import EmptyState from '../../components/common/EmptyState';
import ErrorNotice from '../../components/common/ErrorNotice';
import PendingState from '../../components/common/PendingState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ContractTools from '../../components/contract/ContractTools';
import DeliveryMonths from '../../components/contract/DeliveryMonths';
import DepthCard from '../../components/contract/DepthCard';
import ExpiryCard from '../../components/contract/ExpiryCard';
import ExpiryNotice from '../../components/contract/ExpiryNotice';
import HoursCard from '../../components/contract/HoursCard';
import QuoteSummary from '../../components/contract/QuoteSummary';
import SpecificationCard from '../../components/contract/SpecificationCard';
import TradeButtons from '../../components/contract/TradeButtons';
import StarButton from '../../components/markets/StarButton';
import RelatedNews from '../../components/news/RelatedNews';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { useContract } from '../../store/market';

type Props = RootScreenProps<'ContractDetail'>;

export default function ContractDetailScreen({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation('contract');
  const { symbol } = route.params;
  const listing = useContract(symbol);
  if (listing.data) {
    return <ContractDetail contract={listing.data} navigation={navigation} />;
  }
  return (
    <Screen header={<ScreenHeader title={symbol} onBack={navigation.goBack} />}>
      {listing.data === null ? (
        <EmptyState
          icon={SearchX}
          title={t('notFound.title')}
          hint={t('notFound.hint', { symbol })}
          action={{
            label: t('notFound.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Markets' }),
          }}
        />
      ) : (
        <PendingState source={listing} rowHeight={120} />
      )}
    </Screen>
  );
}

function ContractDetail({
  contract,
  navigation,
}: Pick<Props, 'navigation'> & { contract: Contract }): ReactElement {
  const { formatProductName } = useFormatters();
  const { watchedContracts, canToggleWatched, toggleWatched, saveError } = useWatchlist();
  const showMonth = (symbol: string): void => navigation.setParams({ symbol });

  const star = (
    <StarButton
      contract={contract}
      isWatched={watchedContracts?.includes(contract) ?? false}
      onToggle={canToggleWatched(contract) ? toggleWatched : null}
    />
  );
  const header = (
    <ScreenHeader
      title={formatProductName(contract)}
      subtitle={`${contract.symbol} · ${contract.exchange}`}
      onBack={navigation.goBack}
      actions={star}
    />
  );

  return (
    <Screen header={header} footer={<TradeButtons contract={contract} />} hasPrices>
      <ErrorNotice error={saveError} />
      <QuoteSummary contract={contract} />
      <DeliveryMonths contract={contract} onSelect={showMonth} />
      <ExpiryNotice contract={contract} onSelectMonth={showMonth} />
      <ContractTools symbol={contract.symbol} />
      <DepthCard contract={contract} />
      <SpecificationCard contract={contract} />
      <HoursCard contract={contract} />
      <ExpiryCard contract={contract} />
      <RelatedNews contract={contract} />
    </Screen>
  );
}
