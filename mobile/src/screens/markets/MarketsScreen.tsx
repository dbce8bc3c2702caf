import { CATEGORIES, type Contract, type Vnd } from '@phusa/core';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Chip from '../../components/common/Chip';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SearchField from '../../components/common/SearchField';
import UnderlineTabs from '../../components/common/UnderlineTabs';
import InboxButton from '../../components/inbox/InboxButton';
import BudgetSheet from '../../components/markets/BudgetSheet';
import MarketBrowser from '../../components/markets/MarketBrowser';
import type { MarketFilter } from '../../components/markets/marketSections';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const TABS = ['All', ...CATEGORIES] as const;

export default function MarketsScreen({ navigation }: TabScreenProps<'Markets'>): ReactElement {
  const { t } = useTranslation(['markets', 'common']);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [category, setCategory] = useState<MarketFilter['category']>('All');
  const [budgetVnd, setBudgetVnd] = useState<Vnd | null>(null);
  const [isEditingBudget, setIsEditingBudget] = useState(false);

  const openContract = useCallback(
    ({ symbol }: Contract) => {
      Keyboard.dismiss();
      navigation.navigate('ContractDetail', { symbol });
    },
    [navigation],
  );

  const actions = (
    <>
      <Chip
        label={t('budget.title')}
        isSelected={budgetVnd !== null}
        onPress={() => (budgetVnd === null ? setIsEditingBudget(true) : setBudgetVnd(null))}
        style={styles.budgetChip}
      />
      <InboxButton />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('common:tabs.Markets')} actions={actions} />}
      hasPrices
      isScrollable={false}
    >
      <View style={styles.content}>
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        {deferredQuery === '' ? (
          <UnderlineTabs
            tabs={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
            value={category}
            onChange={setCategory}
          />
        ) : null}
        <View style={[styles.results, deferredQuery === '' ? null : styles.withoutTabs]}>
          {budgetVnd === null ? null : (
            <Notice
              message={t('budget.summary', { budgetVnd })}
              action={{ label: t('budget.change'), onPress: () => setIsEditingBudget(true) }}
            />
          )}
          <MarketBrowser
            query={deferredQuery}
            category={category}
            budgetVnd={budgetVnd}
            onSelect={openContract}
          />
        </View>
      </View>
      {isEditingBudget ? (
        <BudgetSheet
          budgetVnd={budgetVnd}
          onApply={setBudgetVnd}
          onClose={() => setIsEditingBudget(false)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  budgetChip: { maxWidth: '46%' },
  content: { flex: 1, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  results: { flex: 1, gap: spacing.sm, overflow: 'hidden' },
  withoutTabs: { marginTop: spacing.md },
});
