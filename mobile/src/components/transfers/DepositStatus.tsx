import type { EpochMs } from '@phusa/core';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLatestTransfers } from '../../api/transfers';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useDevice } from '../../store/platform';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Row from '../common/Row';

type Props = {
  /** The time of the last ledger entry on mount. It is the server's time, so a wrong device clock hides nothing. */
  initialLedgerTime: EpochMs;
};

/** Turns to Credited when a deposit arrives after the screen was opened. */
export default function DepositStatus({ initialLedgerTime }: Props): ReactElement {
  const { t } = useTranslation(['transfers', 'common']);
  const navigation = useRootNavigation();
  const { haptics } = useDevice();
  const [openedAt] = useState(initialLedgerTime);
  const creditedVnd = useLatestTransfers('Deposit')
    .filter(deposit => deposit.createdAt > openedAt)
    .reduce((sum, deposit) => sum + deposit.amountVnd, 0);

  useEffect(() => {
    if (creditedVnd > 0) {
      haptics.playSuccess();
    }
  }, [creditedVnd, haptics]);

  return creditedVnd > 0 ? (
    <Notice
      tone="up"
      title={t('statuses.Credited')}
      message={t('deposit.credited', { amountVnd: creditedVnd })}
      action={{ label: t('common:done'), onPress: navigation.goBack }}
    />
  ) : (
    <Row>
      <Icon glyph={Clock} size={16} />
      <AppText variant="caption" tone="secondary" style={styles.text}>
        {t('deposit.waiting')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
