import { foldText } from '../text';
import { formatDeliveryMonth } from './symbols';
import type { Contract } from './types';

type SearchTerms = {
  codes: string[];
  foldedNames: string[];
  foldedWords: string[];
  accentedWords: string[];
};

/** Pairs of a word in a Vietnamese contract name and another that people use for it. */
const SYNONYMS = [
  ['ngô', 'bắp'],
  ['đậu tương', 'đậu nành'],
  ['lúa mì', 'lúa mỳ'],
  ['cà phê', 'cafe'],
  ['dầu wti', 'dầu thô wti'],
  ['dầu brent', 'dầu thô brent'],
];

const cachedTerms = new WeakMap<Contract, SearchTerms>();

/**
 * Returns the `contracts` that match `query` in either language, best first and otherwise in
 * their given order. Accents are not needed, but a match with the typed accents ranks higher:
 * "dầu" (oil) and "đậu" (bean) differ in nothing else.
 */
export function searchContracts(contracts: Contract[], query: string): Contract[] {
  const accentedWords = splitWords(query);
  const foldedQuery = foldText(accentedWords.join(' '));
  const hasAccents = accentedWords.join(' ') !== foldedQuery;
  return contracts
    .map((contract, index) => {
      const terms = getSearchTerms(contract);
      const hasOtherAccents = hasAccents && !containsAllWords(terms.accentedWords, accentedWords);
      return { contract, index, hasOtherAccents, rank: rankMatch(terms, foldedQuery) };
    })
    .filter(match => match.rank !== -1)
    .sort(
      (first, second) =>
        Number(first.hasOtherAccents) - Number(second.hasOtherAccents) ||
        first.rank - second.rank ||
        first.index - second.index,
    )
    .map(match => match.contract);
}

/** Returns the index of the first test that `foldedQuery` passes, or -1. */
function rankMatch({ codes, foldedNames, foldedWords }: SearchTerms, foldedQuery: string): number {
  return [
    codes.includes(foldedQuery),
    foldedNames.some(name => `${name} `.startsWith(`${foldedQuery} `)),
    foldedNames.some(name => ` ${name} `.includes(` ${foldedQuery} `)),
    foldedNames.some(name => removeSpaces(name).startsWith(removeSpaces(foldedQuery))),
    containsAllWords(foldedWords, foldedQuery.split(' ')),
  ].indexOf(true);
}

function getSearchTerms(contract: Contract): SearchTerms {
  const terms = cachedTerms.get(contract) ?? createSearchTerms(contract);
  cachedTerms.set(contract, terms);
  return terms;
}

function createSearchTerms(contract: Contract): SearchTerms {
  const { symbol, productCode, commodity, exchange, deliveryMonth } = contract;
  const nameVi = splitWords(contract.nameVi).join(' ');
  const aliases = SYNONYMS.map(([word, synonym]) => nameVi.replace(word, synonym));
  const names = [...new Set([nameVi, splitWords(contract.name).join(' '), ...aliases])];
  const keywords = [...names, symbol, commodity, exchange, formatDeliveryMonth(deliveryMonth)];
  const accentedWords = keywords.flatMap(splitWords);
  return {
    codes: [symbol, productCode].map(foldText),
    foldedNames: names.map(foldText),
    foldedWords: accentedWords.map(foldText),
    accentedWords,
  };
}

/** A query word may be unfinished, so it matches the start of a word. */
function containsAllWords(words: string[], queryWords: string[]): boolean {
  return queryWords.every(queryWord => words.some(word => word.startsWith(queryWord)));
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFC')
    .split(/[\s(),.-]+/)
    .filter(Boolean);
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}
