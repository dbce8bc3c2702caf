import { type Contract, sortForDisplay } from '@phusa/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWatchlist } from '../../api/watchlist';
import { useFormatters } from '../../i18n/useFormatters';
import { useContracts } from '../../store/market';
import { useCurrentMinute } from '../../store/useCurrentMinute';
import { spacing } from '../../theme';
import EmptyState from '../common/EmptyState';
import ErrorNotice from '../common/ErrorNotice';
import PendingState from '../common/PendingState';
import MarketList from './MarketList';
import { buildMarketSections, type MarketFilter } from './marketSections';

type Props = Partial<MarketFilter> & { onSelect: (contract: Contract) => void };

/** The listed contracts that pass a filter, with live prices and the user's stars. */
export default function MarketBrowser({
  query = '',
  category = 'All',
  budgetVnd = null,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('markets');
  const { formatProductName } = useFormatters();
  const now = useCurrentMinute();
  const listing = useContracts();
  const watchlist = useWatchlist();
  const { watchedContracts, saveError } = watchlist;
  const contracts = useMemo(
    () => sortForDisplay(listing.data ?? [], formatProductName),
    [listing.data, formatProductName],
  );
  const sections = useMemo(
    () => buildMarketSections({ contracts, watchedContracts, now }, { query, category, budgetVnd }),
    [contracts, watchedContracts, now, query, category, budgetVnd],
  );

  if (!listing.data) {
    return <PendingState source={listing} rowCount={8} />;
  }
  if (sections.length === 0) {
    const cause = getEmptyCause({ query, category, budgetVnd });
    return (
      <EmptyState
        icon={SearchX}
        title={t(`empty.${cause}.title`)}
        hint={t(`empty.${cause}.hint`)}
      />
    );
  }
  return (
    <View style={styles.browser}>
      <ErrorNotice error={saveError} />
      <MarketList
        // A new filter starts a new list, scrolled to its top.
        key={`${category}:${budgetVnd}:${query}`}
        sections={sections}
        watchlist={watchlist}
        onSelect={onSelect}
      />
    </View>
  );
}

function getEmptyCause({ query, budgetVnd }: MarketFilter): 'budget' | 'search' | 'listing' {
  if (budgetVnd !== null) {
    return 'budget';
  }
  return query.trim() === '' ? 'listing' : 'search';
}

const styles = StyleSheet.create({
  browser: { flex: 1, gap: spacing.sm },
});
