import {
  type ContractChange,
  type ContractsBySymbol,
  type ExchangeRates,
  getListingTerms,
  IMMUTABLE_TERMS,
  listChangedTerms,
  type TermName,
} from '@phusa/core';
import type { InputRule } from '../forms/inputProblems';
import type { ParsedRow, RowProblem } from './parseSheet';

export type Catalogue = { contracts: ContractsBySymbol; rates: ExchangeRates };

/** An import is all or nothing, so `changes` is empty when there are `problems`. */
export type ImportPlan = {
  changes: ContractChange[];
  unchangedCount: number;
  problems: RowProblem[];
};

/** Compares `rows` with `catalogue`. A contract that no row names is left as it is. */
export function planImport(rows: ParsedRow[], { contracts, rates }: Catalogue): ImportPlan {
  const changes: ContractChange[] = [];
  const problems = rows.flatMap(row => row.problems);
  const seenSymbols = new Set<string>();

  for (const { rowNumber, terms } of rows) {
    if (!terms) {
      continue;
    }
    const addProblem = (rule: InputRule, column: TermName): void => {
      problems.push({ rule, rowNumber, column, value: String(terms[column]) });
    };
    const listed = contracts.get(terms.symbol);
    const changedTerms = listed ? listChangedTerms(listed, terms) : [];
    if (seenSymbols.has(terms.symbol)) {
      addProblem('DuplicateSymbol', 'symbol');
    }
    seenSymbols.add(terms.symbol);
    for (const name of changedTerms.filter(term => IMMUTABLE_TERMS.includes(term))) {
      addProblem('ImmutableTerm', name);
    }
    if (!rates[terms.currency]) {
      addProblem('MissingExchangeRate', 'currency');
    }
    if (!listed || changedTerms.length > 0) {
      changes.push({ expected: listed ? getListingTerms(listed) : null, terms });
    }
  }

  if (problems.length > 0) {
    problems.sort((first, second) => first.rowNumber - second.rowNumber);
    return { changes: [], unchangedCount: 0, problems };
  }
  return { changes, unchangedCount: rows.length - changes.length, problems };
}
