import { z } from 'zod';
import { foldText } from '../text';

/** Increment when the wording of the data consent or the risk disclosure changes. */
export const CONSENT_VERSION = 1;

/** Two or more words, after folding. Names such as H'Hen have an apostrophe. */
const FULL_NAME_PATTERN = /^[a-z][a-z'’-]*( [a-z][a-z'’-]*)+$/;
const MAX_NAME_LENGTH = 80;

const fullNameSchema = z
  .string()
  .transform(text => text.normalize('NFC').replace(/\s+/g, ' ').trim())
  .refine(
    name => name.length <= MAX_NAME_LENGTH && FULL_NAME_PATTERN.test(foldText(name)),
    'InvalidFullName',
  );

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'InvalidEmail')
  .pipe(z.email('InvalidEmail'));

const acceptanceSchema = z.boolean().refine(isAccepted => isAccepted, 'ConsentRequired');

export const profileSchema = z.object({
  fullName: fullNameSchema,
  email: emailSchema,
  acceptsDataUse: acceptanceSchema,
  acceptsRisk: acceptanceSchema,
  /** The version of the wording that the app displayed. */
  consentVersion: z.literal(CONSENT_VERSION),
});

export type ProfileInput = z.input<typeof profileSchema>;
export type Profile = z.output<typeof profileSchema>;
