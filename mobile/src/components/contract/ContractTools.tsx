import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import IconDisc from '../common/IconDisc';
import Touchable from '../common/Touchable';

type Props = { symbol: string };

type ToolProps = { icon: LucideIcon; label: string; onPress: () => void };

export default function ContractTools({ symbol }: Props): ReactElement {
  const { t } = useTranslation('contract');
  const navigation = useRootNavigation();
  return (
    <View style={styles.tools}>
      <ToolButton
        icon={ChartCandlestick}
        label={t('tools.chart')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Chart', params: { symbol } })}
      />
      <ToolButton
        icon={Calculator}
        label={t('tools.calculator')}
        onPress={() => navigation.navigate('MarginCalculator', { symbol })}
      />
      <ToolButton
        icon={BellRing}
        label={t('tools.alerts')}
        onPress={() => navigation.navigate('PriceAlerts', { symbol })}
      />
    </View>
  );
}

function ToolButton({ icon, label, onPress }: ToolProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.tool}>
      <IconDisc glyph={icon} />
      <AppText variant="micro" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row' },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: spacing.xs },
});
