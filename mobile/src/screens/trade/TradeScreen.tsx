import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import UnderlineTabs from '../../components/common/UnderlineTabs';
import InboxButton from '../../components/inbox/InboxButton';
import HistoryList from '../../components/trade/HistoryList';
import OpenOrderList from '../../components/trade/OpenOrderList';
import PositionList from '../../components/trade/PositionList';
import { usePositions } from '../../components/trade/usePositions';
import type { TabScreenProps, TradeSegment } from '../../navigation/types';
import { useOpenOrders } from '../../store/portfolio';
import { spacing } from '../../theme';

const SEGMENT_LISTS: Record<TradeSegment, ComponentType> = {
  orders: OpenOrderList,
  positions: PositionList,
  history: HistoryList,
};

export default function TradeScreen({ navigation, route }: TabScreenProps<'Trade'>): ReactElement {
  const { t } = useTranslation(['trade', 'common']);
  const segment = route.params?.segment ?? 'orders';
  const orderCount = useOpenOrders().data?.length;
  const positionCount = usePositions()?.length;
  const SegmentList = SEGMENT_LISTS[segment];

  function buildTab(value: TradeSegment, count = 0): { value: TradeSegment; label: string } {
    const name = t(`segments.${value}`);
    return { value, label: count > 0 ? `${name} (${count})` : name };
  }

  return (
    <Screen
      hasPrices
      isScrollable={false}
      header={<ScreenHeader title={t('common:tabs.Trade')} actions={<InboxButton />} />}
    >
      <View style={styles.segments}>
        <UnderlineTabs
          tabs={[
            buildTab('orders', orderCount),
            buildTab('positions', positionCount),
            buildTab('history'),
          ]}
          value={segment}
          onChange={value => navigation.setParams({ segment: value })}
        />
      </View>
      <SegmentList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
