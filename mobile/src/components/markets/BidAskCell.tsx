import {
  type Contract,
  formatPrice,
  getMarketStatus,
  type Locale,
  type MarketStatus,
} from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { useQuote } from '../../store/market';
import { colors, MAX_FONT_SCALE, textStyles } from '../../theme';
import AppText from '../common/AppText';

type Props = { contract: Contract; locale: Locale };

/** The best bid and ask, after the reason why they are not moving, if there is one. */
export default function BidAskCell({ contract, locale }: Props): ReactElement {
  const quote = useQuote(contract.symbol);
  const status = getMarketStatus(contract, quote);
  const bid = formatPrice(quote?.bid ?? null, contract.tickSize, locale);
  const ask = formatPrice(quote?.ask ?? null, contract.tickSize, locale);
  return (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.pair}>
      {status === 'Open' || status === 'Unknown' ? null : <StatusLabel status={status} />}
      {`${bid} / ${ask}`}
    </Text>
  );
}

function StatusLabel({
  status,
}: {
  status: Exclude<MarketStatus, 'Open' | 'Unknown'>;
}): ReactElement {
  const { t } = useTranslation('markets');
  return (
    <AppText variant="micro" tone={status === 'SessionClosed' ? 'main' : 'caution'}>
      {`${t(`statuses.${status}`)} · `}
    </AppText>
  );
}

const styles = StyleSheet.create({
  pair: { ...textStyles.micro, flexShrink: 1, color: colors.secondary, textAlign: 'right' },
});
