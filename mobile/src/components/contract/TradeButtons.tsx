import { type Contract, type KycState, type MarketStatus, SIDES } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useIsOnline } from '../../store/network';
import { useUser } from '../../store/session';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Row from '../common/Row';
import { useMarketStatus } from './useMarketStatus';

type Props = {
  contract: Contract;
  /** For a toolbar one row high: while trading is locked, the reason replaces the buttons. */
  isCompact?: boolean;
};

type LockReason = Exclude<KycState, 'Active'> | 'Delisted' | 'Halted' | 'Offline';

/** Buy and Sell, which open the order ticket, with the reason when they are disabled. */
export default function TradeButtons({ contract, isCompact }: Props): ReactElement {
  const { t } = useTranslation(['contract', 'common']);
  const navigation = useRootNavigation();
  const lockReason = getLockReason(useUser().kycState, useMarketStatus(contract), useIsOnline());
  const verifyAction = { label: t('verify'), onPress: () => navigation.navigate('Onboarding') };
  if (lockReason && isCompact) {
    return (
      <AppText variant="micro" tone="caution" align="right">
        {t(`locked.${lockReason}`)}
      </AppText>
    );
  }
  return (
    <View style={styles.panel}>
      {lockReason ? (
        <Notice
          tone="secondary"
          message={t(`locked.${lockReason}`)}
          action={lockReason === 'None' || lockReason === 'Rejected' ? verifyAction : undefined}
        />
      ) : null}
      <Row>
        {SIDES.map(side => (
          <Button
            key={side}
            kind={side === 'Buy' ? 'buy' : 'sell'}
            label={t(`common:sides.${side}`)}
            isDisabled={lockReason !== null}
            onPress={() => navigation.navigate('OrderTicket', { symbol: contract.symbol, side })}
            style={styles.button}
          />
        ))}
      </Row>
    </View>
  );
}

/** A closed session or a delayed feed locks nothing: the ticket still takes a Limit order. */
function getLockReason(
  kycState: KycState,
  status: MarketStatus,
  isOnline: boolean,
): LockReason | null {
  if (kycState !== 'Active') {
    return kycState;
  }
  if (status === 'Delisted' || status === 'Halted') {
    return status;
  }
  return isOnline ? null : 'Offline';
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  button: { flex: 1 },
});
