import type { Contract } from '@phusa/core';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { getContractStream } from '../../api/market';
import { useWatchlist } from '../../api/watchlist';
import { chooseDefaultContract } from '../../chart/defaultContract';
import ContractChart from '../../components/chart/ContractChart';
import { useChartSettings } from '../../components/chart/useChartSettings';
import EmptyState from '../../components/common/EmptyState';
import PendingState from '../../components/common/PendingState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import type { TabScreenProps } from '../../navigation/types';
import { useContracts, useContractsBySymbol } from '../../store/market';
import type { StreamState } from '../../store/stream';
import { useCurrentMinute } from '../../store/useCurrentMinute';
import { useStream } from '../../store/useStream';

/** A tablet on its side is taller than this, and has room for the tab bar and the full header. */
const MAX_LANDSCAPE_HEIGHT = 500;

export default function ChartScreen({ navigation, route }: TabScreenProps<'Chart'>): ReactElement {
  const { t } = useTranslation(['chart', 'common']);
  const [settings, updateSettings] = useChartSettings();
  const source = useChartContract(route.params?.symbol, settings?.symbol ?? null);
  const contract = source.data;
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height && height < MAX_LANDSCAPE_HEIGHT;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isLandscape ? 'none' : 'flex' } });
  }, [navigation, isLandscape]);

  useEffect(() => {
    if (settings && contract && settings.symbol !== contract.symbol) {
      updateSettings({ symbol: contract.symbol });
    }
  }, [settings, contract, updateSettings]);

  if (settings && contract) {
    return (
      <ContractChart
        contract={contract}
        settings={settings}
        isLandscape={isLandscape}
        onSettingsChange={updateSettings}
        onContractChange={({ symbol }) => navigation.setParams({ symbol })}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('common:tabs.Chart')} />} hasPrices>
      {contract === null ? (
        <EmptyState
          icon={ChartCandlestick}
          title={t('noContracts.title')}
          hint={t('noContracts.hint')}
        />
      ) : (
        <PendingState source={source} />
      )}
    </Screen>
  );
}

/** `requestedSymbol` may be a Closed contract. `data` is null when there is no contract to show. */
function useChartContract(
  requestedSymbol: string | undefined,
  lastSymbol: string | null,
): StreamState<Contract | null> {
  const listed = useContracts();
  const contracts = useContractsBySymbol();
  const { watchedContracts = [] } = useWatchlist();
  const now = useCurrentMinute();
  const isUnlisted = listed.data && requestedSymbol && !contracts.has(requestedSymbol);
  const unlisted = useStream(isUnlisted ? getContractStream(requestedSymbol) : null);
  if (isUnlisted && unlisted.data !== null) {
    return unlisted;
  }
  const preferences = { lastSymbol: requestedSymbol ?? lastSymbol, watchedContracts };
  const contract = chooseDefaultContract(contracts, preferences, now) ?? null;
  return { ...listed, data: listed.data && contract };
}
