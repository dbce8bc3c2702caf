import { getMarkPrice, getOpeningSide, getUnrealisedPnl, roundVnd } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuote } from '../../store/market';
import { getSignTone } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Tag from '../common/Tag';
import type { OpenPosition } from './usePositions';

type Props = { position: OpenPosition };

/** A position's contract, size and live profit or loss. */
export default function PositionHeader({ position }: Props): ReactElement {
  const { t } = useTranslation(['trade', 'common']);
  const { formatContractName, formatVnd } = useFormatters();
  const { contract, netQty } = position;
  const side = getOpeningSide(netQty);
  const lots = t('common:lots', { count: Math.abs(netQty) });
  const markPrice = getMarkPrice(useQuote(contract.symbol));
  const pnlVnd =
    markPrice === null ? null : roundVnd(getUnrealisedPnl(position, markPrice, contract));
  return (
    <View accessible>
      <Row isWrapping>
        <AppText variant="button">{contract.symbol}</AppText>
        <Tag tone={side === 'Buy' ? 'up' : 'down'} label={t(`position.${side}`, { lots })} />
        <AppText
          testID="position-pnl"
          variant="section"
          tone={getSignTone(pnlVnd)}
          align="right"
          style={styles.pnl}
        >
          {formatVnd(pnlVnd, { isSigned: true })}
        </AppText>
      </Row>
      <AppText variant="caption" tone="secondary">
        {formatContractName(contract)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pnl: { flexGrow: 1 },
});
