import { foldText } from '../text';
import { formatDeliveryMonth } from './symbols';
import type { Contract } from './types';

/** Lower-case text that a query can match. */
type SearchTerms = { codes: string[]; names: string[]; words: string[] };

type SearchEntry = { accented: SearchTerms; folded: SearchTerms };

/** Pairs of a word in a Vietnamese contract name and another that people use for it. */
const SYNONYMS = [
  ['ngô', 'bắp'],
  ['đậu tương', 'đậu nành'],
  ['lúa mì', 'lúa mỳ'],
  ['cà phê', 'cafe'],
  ['dầu wti', 'dầu thô wti'],
  ['dầu brent', 'dầu thô brent'],
];

const cachedEntries = new WeakMap<Contract, SearchEntry>();

/**
 * Returns the `contracts` that match `query` in either language, best first and otherwise in
 * their given order. Accents are not needed, but a match with the typed accents ranks higher:
 * "dầu" (oil) and "đậu" (bean) differ in nothing else.
 */
export function searchContracts(contracts: Contract[], query: string): Contract[] {
  const accentedQuery = splitWords(query).join(' ');
  const foldedQuery = foldText(accentedQuery);
  const hasAccents = accentedQuery !== foldedQuery;
  return contracts
    .map((contract, index) => {
      const { accented, folded } = getSearchEntry(contract);
      const accentedMatches = hasAccents ? testMatches(accented, accentedQuery) : [];
      const rank = [...accentedMatches, ...testMatches(folded, foldedQuery)].indexOf(true);
      return { contract, index, rank };
    })
    .filter(match => match.rank !== -1)
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .map(match => match.contract);
}

/** Tests each kind of match, from the best to the weakest. */
function testMatches({ codes, names, words }: SearchTerms, query: string): boolean[] {
  const isCode = codes.includes(query);
  const isFirstWords = names.some(name => `${name} `.startsWith(`${query} `));
  const isWholeWords = names.some(name => ` ${name} `.includes(` ${query} `));
  const isPrefix = names.some(name => removeSpaces(name).startsWith(removeSpaces(query)));
  const isWordPrefixes = query.split(' ').every(part => words.some(word => word.startsWith(part)));
  return [isCode, isFirstWords, isWholeWords, isPrefix, isWordPrefixes];
}

function getSearchEntry(contract: Contract): SearchEntry {
  const entry = cachedEntries.get(contract) ?? createSearchEntry(contract);
  cachedEntries.set(contract, entry);
  return entry;
}

function createSearchEntry(contract: Contract): SearchEntry {
  const { symbol, productCode, commodity, exchange, deliveryMonth } = contract;
  const nameVi = splitWords(contract.nameVi).join(' ');
  const aliases = SYNONYMS.map(([word, synonym]) => nameVi.replace(word, synonym));
  const codes = [symbol.toLowerCase(), productCode.toLowerCase()];
  const names = [...new Set([nameVi, splitWords(contract.name).join(' '), ...aliases])];
  const keywords = [...names, symbol, commodity, exchange, formatDeliveryMonth(deliveryMonth)];
  const words = keywords.flatMap(splitWords);
  return {
    accented: { codes, names, words },
    folded: { codes, names: names.map(foldText), words: words.map(foldText) },
  };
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
