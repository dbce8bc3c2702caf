import type { Contract, Vnd } from '@phusa/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Touchable from '../common/Touchable';
import BidAskCell from './BidAskCell';
import LastTradeCell from './LastTradeCell';
import StarButton from './StarButton';

type Props = {
  contract: Contract;
  isWatched: boolean;
  onSelect: (contract: Contract) => void;
  onToggleWatched: ((contract: Contract) => void) | null;
};

/** A name keeps room for its longest word. With less, the price moves to a line of its own. */
const MIN_NAME_WIDTH = 92;

/** A tick re-renders the two price cells and nothing else in the row. */
function MarketRow({ contract, isWatched, onSelect, onToggleWatched }: Props): ReactElement {
  const { t } = useTranslation('markets');
  const { locale, formatNumber, formatProductName } = useFormatters();
  const millions = formatNumber(roundUpToMillions(contract.initialMarginVnd), { decimals: 1 });
  return (
    <View style={styles.row}>
      <StarButton contract={contract} isWatched={isWatched} onToggle={onToggleWatched} />
      <Touchable onPress={() => onSelect(contract)} style={styles.summary}>
        <Row style={styles.line}>
          <AppText weight="semibold" style={styles.name}>
            {formatProductName(contract)}
          </AppText>
          <Row>
            <LastTradeCell contract={contract} locale={locale} />
          </Row>
        </Row>
        <Row style={styles.line}>
          <AppText variant="micro" tone="secondary" style={styles.terms}>
            {contract.symbol} · {t('marginPerLot', { millions })}
          </AppText>
          <BidAskCell contract={contract} locale={locale} />
        </Row>
      </Touchable>
    </View>
  );
}

export default memo(MarketRow);

/** Rounds up to one decimal, so that a margin is never understated. */
function roundUpToMillions(amountVnd: Vnd): number {
  return Math.ceil(amountVnd / 100_000) / 10;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.hairline },
  summary: { flex: 1, gap: 3, paddingVertical: spacing.sm, paddingRight: spacing.md },
  line: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH },
  terms: { flexGrow: 1, flexShrink: 1 },
});
