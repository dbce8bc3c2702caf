import { createIsoDate, getVietnamDate } from '../dates';
import type { EpochMs, IsoDate } from '../units';

export type IdDetails = { idNumber: string; birthDate: IsoDate };

export type IdDetailsProblem =
  'InvalidIdNumber' | 'InvalidBirthDate' | 'Underage' | 'BirthYearMismatch';

const MINIMUM_AGE_YEARS = 18;
const EARLIEST_BIRTH_YEAR = 1900;

/** Validates a citizen ID number and a birth date as the applicant typed them. */
export function parseIdDetails(
  input: Record<keyof IdDetails, string>,
  now: EpochMs,
): { details: IdDetails } | { problem: IdDetailsProblem } {
  const idNumber = input.idNumber.replace(/[\s.-]/g, '');
  if (!/^\d{12}$/.test(idNumber)) {
    return { problem: 'InvalidIdNumber' };
  }
  const today = getVietnamDate(now);
  const birthDate = parseBirthDate(input.birthDate.trim());
  if (!birthDate || birthDate > today) {
    return { problem: 'InvalidBirthDate' };
  }
  const birthYear = birthDate.slice(0, 4);
  const adulthoodDate = `${Number(birthYear) + MINIMUM_AGE_YEARS}${birthDate.slice(4)}`;
  if (adulthoodDate > today) {
    return { problem: 'Underage' };
  }
  // The fifth and sixth digits of a citizen ID number are the last two of the birth year.
  if (idNumber.slice(4, 6) !== birthYear.slice(2)) {
    return { problem: 'BirthYearMismatch' };
  }
  return { details: { idNumber, birthDate } };
}

/** Accepts day, month and year with any separator, `ddMMyyyy`, and `yyyy-MM-dd`. */
function parseBirthDate(text: string): IsoDate | null {
  const dayFirstText = text
    .replace(/^(\d{4})-(\d{2})-(\d{2})$/, '$3/$2/$1')
    .replace(/^(\d{2})(\d{2})(\d{4})$/, '$1/$2/$3');
  const match = /^(\d{1,2})[\s/.,-]+(\d{1,2})[\s/.,-]+(\d{4})$/.exec(dayFirstText);
  if (!match) {
    return null;
  }
  const [, day, month, year] = match;
  return Number(year) >= EARLIEST_BIRTH_YEAR ? createIsoDate(year, month, day) : null;
}
