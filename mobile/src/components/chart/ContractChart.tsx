import type { Contract } from '@phusa/core';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ChartSettings } from '../../chart/settings';
import { spacing } from '../../theme';
import Screen from '../common/Screen';
import ContractPickerSheet from '../contract/ContractPickerSheet';
import TradeButtons from '../contract/TradeButtons';
import ChartHeader from './ChartHeader';
import ChartPanel from './ChartPanel';
import IndicatorSheet from './IndicatorSheet';
import type { UpdateChartSettings } from './useChartSettings';

type Props = {
  contract: Contract;
  settings: ChartSettings;
  isLandscape: boolean;
  onSettingsChange: UpdateChartSettings;
  onContractChange: (contract: Contract) => void;
};

/** The Chart tab once its contract is known. */
export default function ContractChart({
  contract,
  settings,
  isLandscape,
  onSettingsChange,
  onContractChange,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [openSheet, setOpenSheet] = useState<'contracts' | 'indicators' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const saveBarWidth = useCallback(
    (barWidth: number) => onSettingsChange({ barWidth }),
    [onSettingsChange],
  );
  const header = (
    <ChartHeader
      contract={contract}
      timeframe={settings.timeframe}
      isLandscape={isLandscape}
      onTimeframeChange={timeframe => onSettingsChange({ timeframe })}
      onPressContract={() => setOpenSheet('contracts')}
      onPressIndicators={() => setOpenSheet('indicators')}
    />
  );
  const footer = isLandscape ? null : <TradeButtons contract={contract} />;
  return (
    <Screen header={header} footer={footer} isScrollable={false} hasPrices>
      <View style={[styles.chart, isLandscape ? { paddingBottom: insets.bottom } : null]}>
        <ChartPanel
          key={`${contract.symbol}/${settings.timeframe}`}
          contract={contract}
          settings={settings}
          onBarWidthChange={saveBarWidth}
        />
      </View>
      {openSheet === 'contracts' ? (
        <ContractPickerSheet onSelect={onContractChange} onClose={closeSheet} />
      ) : null}
      {openSheet === 'indicators' ? (
        <IndicatorSheet
          indicators={settings.indicators}
          onChange={indicators => onSettingsChange({ indicators })}
          onClose={closeSheet}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, paddingHorizontal: spacing.sm },
});
