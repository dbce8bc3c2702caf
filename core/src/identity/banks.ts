import { Banks } from 'vietnam-qr-pay';
import { foldText } from '../text';

export type Bank = {
  /** The six-digit BIN. */
  code: string;
  shortName: string;
  name: string;
  /** Such as `VCB`. */
  abbreviation: string;
};

/** The largest retail banks, which are listed first. */
const MAJOR_BANK_CODES = [
  '970436',
  '970415',
  '970418',
  '970405',
  '970407',
  '970422',
  '970416',
  '970432',
  '970423',
  '970403',
];

/** MoMo is an e-wallet, not a bank. DongA Bank shares its BIN with its new name, Vikki Bank. */
const EXCLUDED_ABBREVIATIONS = ['MOMO', 'DONGABANK'];

export const BANKS: Bank[] = Banks.filter(
  bank => bank.bin && !bank.deprecated && !EXCLUDED_ABBREVIATIONS.includes(bank.code),
)
  .map(({ bin, shortName, name, code }) => ({ code: bin, shortName, name, abbreviation: code }))
  .sort((left, right) => getBankRank(left) - getBankRank(right));

export function findBank(code: string): Bank | undefined {
  return BANKS.find(bank => bank.code === code);
}

/** Returns the bank's short name, or `code` itself for a bank that is no longer listed. */
export function getBankName(code: string): string {
  return findBank(code)?.shortName ?? code;
}

/** Matches names and abbreviations, ignoring case, accents and spaces. */
export function searchBanks(query: string): Bank[] {
  const searchKey = toSearchKey(query);
  return BANKS.filter(bank =>
    [bank.shortName, bank.abbreviation, bank.name].some(text =>
      toSearchKey(text).includes(searchKey),
    ),
  );
}

function toSearchKey(text: string): string {
  return foldText(text).replace(/ /g, '');
}

function getBankRank({ code }: Bank): number {
  const index = MAJOR_BANK_CODES.indexOf(code);
  return index === -1 ? MAJOR_BANK_CODES.length : index;
}
