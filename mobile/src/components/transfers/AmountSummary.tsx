import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import AppText from '../common/AppText';

type Props = { amount: string; caption: string; tone?: Tone; badge?: ReactNode };

/** The centred figure at the top of a receipt. */
export default function AmountSummary({ amount, caption, tone, badge }: Props): ReactElement {
  return (
    <View aria-live="polite" testID="amount-summary" style={styles.summary}>
      {badge}
      <AppText variant="title" tone={tone} align="center">
        {amount}
      </AppText>
      <AppText variant="caption" tone="secondary" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
});
