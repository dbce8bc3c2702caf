import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { Refusal } from '../api/refusal';

const MOBILE_NUMBER_PATTERN = /^\+84([35789]\d{2})(\d{3})(\d{3})$/;

/** Returns the E.164 form of any spelling of a Vietnamese mobile number, or null for anything else. */
export function normalizePhone(text: string): string | null {
  // A number copied from the iOS address book is wrapped in invisible direction marks.
  const compactText = text.replace(/[\s().\u202a-\u202e-]/g, '');
  const parsed = parsePhoneNumberFromString(compactText, { defaultCountry: 'VN', extract: false });
  return parsed && MOBILE_NUMBER_PATTERN.test(parsed.number) ? parsed.number : null;
}

/** Like `normalizePhone`, but refuses anything else with `InvalidPhone`. */
export function requirePhone(text: string): string {
  const phone = normalizePhone(text);
  if (!phone) {
    throw new Refusal('InvalidPhone');
  }
  return phone;
}

/** Formats an E.164 mobile number as it is written in Vietnam: `0912 345 678`. */
export function formatPhone(phone: string): string {
  return phone.replace(MOBILE_NUMBER_PATTERN, '0$1 $2 $3');
}

export const phoneSchema = z.string().transform(normalizePhone).pipe(z.string('InvalidPhone'));
