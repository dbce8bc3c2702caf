import type { TransferStatus } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from '../common/AppText';

type Props = { status: TransferStatus };

const STEPS: TransferStatus[] = ['Requested', 'Processing', 'Paid'];

/** Shows which steps of an unpaid withdrawal remain. Screen readers get its status tag instead. */
export default function WithdrawalProgress({ status }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.steps}>
      {STEPS.map((step, index) => (
        <Step key={step} status={step} isReached={index <= STEPS.indexOf(status)} />
      ))}
    </View>
  );
}

function Step({ status, isReached }: Props & { isReached: boolean }): ReactElement {
  const { t } = useTranslation('transfers');
  return (
    <View style={styles.step}>
      <View style={[styles.bar, isReached ? styles.reached : null]} />
      <AppText variant="micro" tone={isReached ? 'main' : 'secondary'} align="center">
        {t(`statuses.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.gold },
});
