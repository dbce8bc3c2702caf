import { FlashList } from '@shopify/flash-list';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type TransferFilter, useTransferPages } from '../../api/transfers';
import EmptyState from '../../components/common/EmptyState';
import PageFooter, { loadNextPage } from '../../components/common/PageFooter';
import PendingState from '../../components/common/PendingState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Sheet from '../../components/common/Sheet';
import UnderlineTabs from '../../components/common/UnderlineTabs';
import TransferDetails from '../../components/transfers/TransferDetails';
import TransferRow from '../../components/transfers/TransferRow';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const FILTERS: TransferFilter[] = ['All', 'Deposit', 'Withdraw'];

export default function TransfersScreen({
  navigation,
}: RootScreenProps<'Transfers'>): ReactElement {
  const { t } = useTranslation('transfers');
  const [filter, setFilter] = useState<TransferFilter>('All');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const pages = useTransferPages(filter);
  const selected = pages.data?.find(transfer => transfer.id === selectedId);
  const tabs = FILTERS.map(value => ({ value, label: t(`history.filters.${value}`) }));
  const depositAction = {
    label: t('deposit.title'),
    onPress: () => navigation.navigate('Deposit', undefined, { pop: true }),
  };

  return (
    <Screen
      header={<ScreenHeader title={t('history.title')} onBack={navigation.goBack} />}
      isScrollable={false}
    >
      <View style={styles.tabs}>
        <UnderlineTabs tabs={tabs} value={filter} onChange={setFilter} />
      </View>
      <FlashList
        key={filter}
        data={pages.data}
        keyExtractor={transfer => transfer.id}
        renderItem={({ item }) => <TransferRow transfer={item} onPress={setSelectedId} />}
        ListEmptyComponent={
          pages.data ? (
            <EmptyState
              icon={ArrowRightLeft}
              title={t(`history.emptyTitles.${filter}`)}
              hint={t('history.emptyHint')}
              action={filter === 'Withdraw' ? undefined : depositAction}
            />
          ) : (
            <PendingState source={pages} />
          )
        }
        ListFooterComponent={<PageFooter pages={pages} />}
        onEndReached={() => loadNextPage(pages)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {selected ? (
        <Sheet title={t(`kinds.${selected.kind}`)} onClose={() => setSelectedId(null)}>
          <TransferDetails transfer={selected} />
        </Sheet>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
