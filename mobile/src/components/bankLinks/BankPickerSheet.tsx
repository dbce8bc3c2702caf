import { type Bank, searchBanks } from '@phusa/core';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import EmptyState from '../common/EmptyState';
import SearchField from '../common/SearchField';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';
import BankBadge from './BankBadge';

type Props = { onSelect: (bankCode: string) => void; onClose: () => void };

export default function BankPickerSheet({ onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation('onboarding');
  const [query, setQuery] = useState('');

  function renderBank({ item: bank }: { item: Bank }): ReactElement {
    return (
      <Touchable onPress={() => onSelect(bank.code)} style={styles.row}>
        <BankBadge bankCode={bank.code} />
        <View style={styles.names}>
          <AppText weight="semibold">{bank.shortName}</AppText>
          <AppText variant="caption" tone="secondary">
            {bank.name}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <Sheet title={t('bank.choose')} onClose={onClose} isFullHeight>
      <SearchField label={t('bank.search')} value={query} onChangeText={setQuery} />
      <FlashList
        data={searchBanks(query)}
        renderItem={renderBank}
        keyExtractor={bank => bank.abbreviation}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('bank.noMatch')} hint={t('bank.noMatchHint')} />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  names: { flex: 1 },
});
