import { getPresetPeriod, type StatementLine } from '@phusa/core';
import { FlashList } from '@shopify/flash-list';
import FileDown from 'lucide-react-native/icons/file-down';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStatement } from '../../api/statement';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import PageFooter, { loadNextPage } from '../../components/common/PageFooter';
import PendingState from '../../components/common/PendingState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ExportSheet from '../../components/statement/ExportSheet';
import PeriodPicker, { type PeriodChoice } from '../../components/statement/PeriodPicker';
import StatementLineRow from '../../components/statement/StatementLineRow';
import StatementLineSheet from '../../components/statement/StatementLineSheet';
import StatementOverview from '../../components/statement/StatementOverview';
import type { RootScreenProps } from '../../navigation/types';
import { useCurrentMinute } from '../../store/useCurrentMinute';
import { spacing } from '../../theme';

export default function StatementScreen({
  navigation,
}: RootScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation('statement');
  const now = useCurrentMinute();
  const [choice, setChoice] = useState<PeriodChoice>('last30Days');
  const [selectedLine, setSelectedLine] = useState<StatementLine | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const period = typeof choice === 'string' ? getPresetPeriod(choice, now) : choice;
  const pages = useStatement(period);
  const statement = pages.data;

  const header = (
    <ScreenHeader
      title={t('title')}
      subtitle={t('subtitle')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={FileDown}
          label={t('export.title')}
          isDisabled={!statement}
          onPress={() => setIsExportOpen(true)}
        />
      }
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={statement?.lines}
        keyExtractor={line => String(line.sequence)}
        renderItem={({ item }) => <StatementLineRow line={item} onPress={setSelectedLine} />}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <PeriodPicker choice={choice} period={period} onChange={setChoice} />
            {statement ? <StatementOverview statement={statement} period={period} /> : null}
          </View>
        }
        ListEmptyComponent={
          statement ? (
            <EmptyState icon={ReceiptText} title={t('empty.title')} hint={t('empty.hint')} />
          ) : (
            <PendingState source={pages} rowCount={2} rowHeight={220} />
          )
        }
        ListFooterComponent={<PageFooter pages={pages} />}
        onEndReached={() => loadNextPage(pages)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {selectedLine ? (
        <StatementLineSheet line={selectedLine} onClose={() => setSelectedLine(null)} />
      ) : null}
      {statement && isExportOpen ? (
        <ExportSheet
          period={period}
          lineCount={statement.lineCount}
          onClose={() => setIsExportOpen(false)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  listHeader: { gap: spacing.md, paddingBottom: spacing.sm },
});
