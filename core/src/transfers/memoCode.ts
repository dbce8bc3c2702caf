import { foldText } from '../text';

const PREFIX = 'PS';
const RANDOM_CHARACTER_COUNT = 7;

/**
 * Omits 0, O, 1, I and S, which are misread. Without S the prefix cannot recur inside a code,
 * and the size, 31, is prime, so the check character detects any one typo or transposition.
 */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRTUVWXYZ';

const CODE_PATTERN = new RegExp(`${PREFIX}[${ALPHABET}]{${RANDOM_CHARACTER_COUNT + 1}}`, 'g');

/** `getRandomIndex` returns a random integer from 0 up to, but not including, `length`. */
export function createMemoCode(getRandomIndex: (length: number) => number): string {
  const characters = Array.from(
    { length: RANDOM_CHARACTER_COUNT },
    () => ALPHABET[getRandomIndex(ALPHABET.length)],
  );
  return encodeMemoCode(characters.join(''));
}

/** Lists the distinct valid codes in `memo`, ignoring case and all but letters and digits. */
export function findMemoCodes(memo: string): string[] {
  const characters = foldText(memo)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  const candidates = new Set(characters.match(CODE_PATTERN));
  return [...candidates].filter(code => code === encodeMemoCode(code.slice(PREFIX.length, -1)));
}

function encodeMemoCode(payload: string): string {
  const checksum = [...payload].reduce(
    (sum, character, index) => sum + ALPHABET.indexOf(character) * (index + 1),
    0,
  );
  return PREFIX + payload + ALPHABET[checksum % ALPHABET.length];
}
