import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import IconDisc from '../common/IconDisc';
import Touchable from '../common/Touchable';

const ACTIONS = [
  { route: 'Deposit', icon: ArrowDownToLine },
  { route: 'Withdraw', icon: ArrowUpFromLine },
  { route: 'Transfers', icon: ArrowRightLeft },
  { route: 'Statement', icon: ReceiptText },
] as const;

export default function QuickActions(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useRootNavigation();
  return (
    <View style={styles.actions}>
      {ACTIONS.map(({ route, icon }) => (
        <Touchable key={route} onPress={() => navigation.navigate(route)} style={styles.action}>
          <IconDisc glyph={icon} size={44} />
          <AppText variant="caption" weight="medium" align="center">
            {t(`actions.${route}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: -spacing.md,
    paddingVertical: spacing.xs,
  },
  action: { flexGrow: 1, minWidth: '22%', alignItems: 'center', gap: spacing.sm },
});
