import {
  CATEGORIES,
  type Category,
  type Contract,
  type EpochMs,
  getLotCostVnd,
  isCurrentMonth,
  searchContracts,
  type Vnd,
} from '@phusa/core';

export type MarketFilter = { query: string; category: Category | 'All'; budgetVnd: Vnd | null };

export type MarketSection = { id: Category | 'Watchlist' | 'Results'; contracts: Contract[] };

type Catalogue = {
  /** Every listed contract in display order, with the months of a product nearest first. */
  contracts: Contract[];
  watchedContracts: Contract[] | undefined;
  now: EpochMs;
};

/**
 * Returns the Watchlist and a section for each category, or one section of ranked results while
 * searching. Outside the Watchlist a product appears once, as its nearest matching month.
 */
export function buildMarketSections(
  { contracts, watchedContracts, now }: Catalogue,
  { query, category, budgetVnd }: MarketFilter,
): MarketSection[] {
  const isAffordable = (contract: Contract): boolean =>
    budgetVnd === null || getLotCostVnd(contract) <= budgetVnd;
  const affordableContracts = contracts.filter(isAffordable);
  const currentMonths = affordableContracts.filter(contract => isCurrentMonth(contract, now));

  if (query.trim() !== '') {
    const expiringMonths = affordableContracts.filter(contract => !isCurrentMonth(contract, now));
    const matches = searchContracts([...currentMonths, ...expiringMonths], query);
    return matches.length > 0 ? [{ id: 'Results', contracts: keepFirstOfProduct(matches) }] : [];
  }

  const nearestMonths = keepFirstOfProduct(currentMonths);
  const categorySections = CATEGORIES.filter(id => category === 'All' || category === id)
    .map(id => ({ id, contracts: nearestMonths.filter(contract => contract.category === id) }))
    .filter(section => section.contracts.length > 0);
  if (category !== 'All' || categorySections.length === 0) {
    return categorySections;
  }
  // The section is there while it loads, because the list keeps its first visible item in place.
  const watchlist = watchedContracts?.filter(isAffordable) ?? [];
  return budgetVnd !== null && watchlist.length === 0
    ? categorySections
    : [{ id: 'Watchlist', contracts: watchlist }, ...categorySections];
}

function keepFirstOfProduct(contracts: Contract[]): Contract[] {
  const firstByProduct = new Map<string, Contract>();
  for (const contract of contracts) {
    firstByProduct.set(contract.productCode, firstByProduct.get(contract.productCode) ?? contract);
  }
  return [...firstByProduct.values()];
}
