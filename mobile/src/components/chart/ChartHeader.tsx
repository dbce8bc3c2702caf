import { type Contract, type Timeframe, TIMEFRAMES } from '@phusa/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Touchable from '../common/Touchable';
import UnderlineTabs from '../common/UnderlineTabs';
import LastPrice from '../contract/LastPrice';
import TradeButtons from '../contract/TradeButtons';
import { useMarketStatus } from '../contract/useMarketStatus';

type Props = {
  contract: Contract;
  timeframe: Timeframe;
  /** Puts everything on one line, Buy and Sell included. */
  isLandscape: boolean;
  onTimeframeChange: (timeframe: Timeframe) => void;
  onPressContract: () => void;
  onPressIndicators: () => void;
};

const TIMEFRAME_TABS = TIMEFRAMES.map(value => ({ value, label: value }));

/** A narrower landscape toolbar leaves the last price to the tag on the axis. */
const MIN_WIDTH_FOR_PRICE = 660;

/** In a narrower header, a large symbol and a large price would overlap. */
const MIN_WIDTH_FOR_LARGE_TEXT = 375;

export default function ChartHeader({
  contract,
  timeframe,
  isLandscape,
  onTimeframeChange,
  onPressContract,
  onPressIndicators,
}: Props): ReactElement {
  const { t } = useTranslation(['chart', 'contract']);
  const { formatContractName } = useFormatters();
  const { width } = useWindowDimensions();
  const status = useMarketStatus(contract);
  const isLarge = !isLandscape && width >= MIN_WIDTH_FOR_LARGE_TEXT;
  const contractButton = (
    <Touchable
      aria-label={t('changeContract', { symbol: contract.symbol })}
      onPress={onPressContract}
      style={isLandscape ? null : styles.fill}
    >
      <Row gap="xs">
        <AppText variant={isLarge ? 'title' : 'section'}>{contract.symbol}</AppText>
        <Icon glyph={ChevronDown} />
      </Row>
      {isLandscape ? null : (
        <AppText variant="caption" tone="secondary">
          {formatContractName(contract)}
        </AppText>
      )}
      {status !== 'Open' && status !== 'Unknown' ? (
        <AppText variant="micro" tone="caution">
          {t(`contract:statuses.${status}`)}
        </AppText>
      ) : null}
    </Touchable>
  );
  const tools = (
    <>
      <View style={styles.fill}>
        <UnderlineTabs
          tabs={TIMEFRAME_TABS}
          value={timeframe}
          onChange={onTimeframeChange}
          isSpread
        />
      </View>
      <IconButton
        icon={SlidersHorizontal}
        label={t('indicators.title')}
        onPress={onPressIndicators}
      />
    </>
  );

  return isLandscape ? (
    <Row gap="md" style={styles.landscapeToolbar}>
      {contractButton}
      {width >= MIN_WIDTH_FOR_PRICE ? <LastPrice contract={contract} /> : null}
      {tools}
      <View style={styles.tradeButtons}>
        <TradeButtons contract={contract} isCompact />
      </View>
    </Row>
  ) : (
    <>
      <Row style={styles.summary}>
        {contractButton}
        <LastPrice contract={contract} isLarge={isLarge} align="right" />
      </Row>
      <Row style={styles.toolbar}>{tools}</Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  toolbar: { paddingHorizontal: spacing.sm },
  landscapeToolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  fill: { flex: 1 },
  tradeButtons: { width: '22%' },
});
