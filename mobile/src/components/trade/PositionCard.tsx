import {
  type Contract,
  getClosingSide,
  getMarginCallPrice,
  getMarginShortfall,
  getMarkPrice,
} from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useRiskSettings } from '../../store/market';
import { useIsOnline } from '../../store/network';
import { useAccount, useAccountMarket, useLiveValuation } from '../../store/portfolio';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';
import ExpiryNotice from './ExpiryNotice';
import Figure from './Figure';
import PositionHeader from './PositionHeader';
import ProtectionTags from './ProtectionTags';
import type { OpenPosition } from './usePositions';
import { useProtection } from './useProtection';

type Props = { position: OpenPosition; onProtect: () => void; onClose: () => void };

export default function PositionCard({ position, onProtect, onClose }: Props): ReactElement {
  const { t } = useTranslation('trade');
  const { formatAveragePrice } = useFormatters();
  const navigation = useRootNavigation();
  const { contract, netQty, avgPrice } = position;
  const protection = useProtection(position);
  const isOnline = useIsOnline();
  const buttonProps = {
    kind: 'secondary',
    isCompact: true,
    isDisabled: !isOnline,
    style: styles.button,
  } as const;

  function openReverseTicket(): void {
    navigation.navigate('OrderTicket', {
      symbol: contract.symbol,
      side: getClosingSide(netQty),
      qty: 2 * Math.abs(netQty),
    });
  }

  return (
    <Card testID="position" gap="md">
      <PositionHeader position={position} />
      <Row isSpread style={styles.prices}>
        <Figure
          label={t('position.averagePrice')}
          value={formatAveragePrice(avgPrice, contract.tickSize)}
        />
        <LivePrices contract={contract} />
      </Row>
      {protection ? <ProtectionTags position={position} protection={protection} /> : null}
      <ExpiryNotice position={position} />
      <Row>
        <Button
          label={t('position.protect')}
          onPress={onProtect}
          {...buttonProps}
          isDisabled={!isOnline || !protection}
        />
        <Button label={t('position.reverse')} onPress={openReverseTicket} {...buttonProps} />
        <Button label={t('position.close')} onPress={onClose} {...buttonProps} />
      </Row>
    </Card>
  );
}

function LivePrices({ contract: { symbol, tickSize } }: { contract: Contract }): ReactElement {
  const { t } = useTranslation('trade');
  const { formatPrice } = useFormatters();
  const { warningRatio } = useRiskSettings();
  const account = useAccount().data;
  const market = useAccountMarket();
  const valuation = useLiveValuation();
  const isInMarginCall = valuation !== null && getMarginShortfall(valuation, warningRatio) > 0;
  const marginCallPrice =
    account && market ? getMarginCallPrice(account, symbol, market, warningRatio) : null;
  return (
    <>
      <Figure
        label={t('position.lastPrice')}
        value={formatPrice(getMarkPrice(market?.quotes.get(symbol)), tickSize)}
      />
      <Figure
        testID="margin-call-price"
        align="right"
        label={t('position.marginCallPrice')}
        value={
          isInMarginCall ? t('position.marginCallReached') : formatPrice(marginCallPrice, tickSize)
        }
        tone={isInMarginCall ? 'down' : 'main'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prices: { alignItems: 'flex-end' },
  button: { flexGrow: 1, minWidth: '25%', paddingHorizontal: spacing.xs },
});
