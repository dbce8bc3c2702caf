import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Wallet from 'lucide-react-native/icons/wallet';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { colors, MAX_TAB_LABEL_SCALE, spacing } from '../theme';
import type { TabRoutes } from './types';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Markets: Wheat,
  Chart: ChartCandlestick,
  Trade: ArrowLeftRight,
  News: Newspaper,
  Account: Wallet,
};

export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('common');
  const { width, height } = useWindowDimensions();
  const insetPadding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const { tabBarStyle } = descriptors[state.routes[state.index].key].options;
  return (
    <View
      role="tablist"
      testID="tab-bar"
      style={[styles.bar, insetPadding, tabBarStyle as ViewStyle]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const tone = isSelected ? 'gold' : 'faint';
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name, route.params);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={[styles.tab, width > height ? styles.landscapeTab : styles.portraitTab]}
          >
            <Icon glyph={TAB_ICONS[name]} size={22} tone={tone} />
            <AppText variant="micro" tone={tone} maxFontSizeMultiplier={MAX_TAB_LABEL_SCALE}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center' },
  portraitTab: { height: 60, gap: spacing.xs },
  landscapeTab: { flexDirection: 'row', gap: spacing.sm },
});
