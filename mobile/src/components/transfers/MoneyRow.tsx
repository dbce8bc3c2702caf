import type { StatementLineKind } from '@phusa/core';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type Tone } from '../../theme';
import AppText from '../common/AppText';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

type Props = {
  kind: StatementLineKind;
  title: string;
  subtitle: string;
  amount: string;
  tone: Tone;
  /** Shown under the amount. */
  detail: ReactNode;
  onPress: () => void;
};

const KIND_ICONS = {
  Deposit: ArrowDownToLine,
  Withdrawal: ArrowUpFromLine,
  Refund: Undo2,
  RealisedPnl: ChartCandlestick,
  Fee: ReceiptText,
};

/** One movement of money, in the transfer history or a statement. */
export default function MoneyRow({
  kind,
  title,
  subtitle,
  amount,
  tone,
  detail,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconDisc glyph={KIND_ICONS[kind]} size={34} tone="secondary" />
      <View style={styles.lines}>
        <Row isSpread isWrapping>
          <AppText weight="medium" style={styles.text}>
            {title}
          </AppText>
          <AppText weight="semibold" tone={tone} style={styles.figure}>
            {amount}
          </AppText>
        </Row>
        <Row isSpread isWrapping>
          <AppText variant="caption" tone="secondary" style={styles.text}>
            {subtitle}
          </AppText>
          <View style={styles.figure}>{detail}</View>
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  lines: { flex: 1, gap: spacing.xs },
  text: { flexShrink: 1 },
  figure: { flexShrink: 1, marginLeft: 'auto' },
});
