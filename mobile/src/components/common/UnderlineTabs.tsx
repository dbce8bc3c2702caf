import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

type Props<Value> = {
  tabs: ReadonlyArray<{ value: Value; label: string }>;
  value: Value | null;
  onChange: (value: Value) => void;
  /** Shares the width among the tabs. */
  isSpread?: boolean;
};

export default function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
  isSpread,
}: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={isSpread ? styles.spread : null}
    >
      <View role="tablist" style={[styles.strip, isSpread ? styles.spread : null]}>
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, isSpread ? styles.spread : null]}
            >
              <AppText variant="label" weight="semibold" tone={isSelected ? 'gold' : 'secondary'}>
                {tab.label}
              </AppText>
              {isSelected ? <View style={styles.underline} /> : null}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  strip: { flexDirection: 'row', gap: spacing.lg },
  spread: { flexGrow: 1, gap: 0 },
  tab: { alignItems: 'center' },
  underline: {
    position: 'absolute',
    bottom: spacing.xs,
    width: 18,
    height: 2,
    borderRadius: radii.round,
    backgroundColor: colors.gold,
  },
});
