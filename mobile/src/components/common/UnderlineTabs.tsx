import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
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
  const scroller = useRef<ScrollView>(null);
  const scrollerWidth = useRef(0);
  const tabCenters = useRef(new Map<Value | null, number>());

  function centerSelectedTab(): void {
    const center = tabCenters.current.get(value);
    if (center !== undefined && scrollerWidth.current > 0) {
      scroller.current?.scrollTo({ x: Math.max(0, center - scrollerWidth.current / 2) });
    }
  }

  const onValueChange = useEffectEvent(centerSelectedTab);
  useEffect(() => onValueChange(), [value]);

  return (
    <ScrollView
      ref={scroller}
      onLayout={({ nativeEvent: { layout } }) => {
        scrollerWidth.current = layout.width;
        centerSelectedTab();
      }}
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
              onLayout={({ nativeEvent: { layout } }) => {
                tabCenters.current.set(tab.value, layout.x + layout.width / 2);
                if (isSelected) {
                  centerSelectedTab();
                }
              }}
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
