import { z } from 'zod';
import type { CallableSpecs } from '../api/types';
import { documentIdSchema } from '../api/schemas';
import { bankAccountSchema } from '../identity/bankAccount';
import type { ContractExposure } from '../operations/types';
import { createExpectedSchema } from '../settings/schemas';
import type { RiskSettings, TransferSettings } from '../settings/types';
import { describeRule } from './rules';
import { ROLES } from './types';

/** Refusals that only staff functions give. */
export type StaffRefusalCode =
  | 'SelfApproval'
  | 'AlreadyHandled'
  | 'NotDuplicate'
  | 'LikelyDuplicate'
  | 'AlreadyExists'
  | 'StaleEdit'
  | 'UnknownPhone'
  | 'LastAdmin'
  | 'ImmutableTerm'
  | 'ContractInUse'
  | 'MarginMoreThanDoubled'
  | 'CloseByInPast'
  | 'MissingExchangeRate'
  | 'FutureRateDate'
  | 'FigureOutOfRange';

const roleSpec = {
  access: 'admin',
  request: z.object({ phone: z.string().trim().min(1).max(30), role: z.enum(ROLES) }),
  response: z.void(),
} as const;

export const staffCallables = {
  /** The owner of `phone` must have signed in once. */
  grantRole: roleSpec,
  removeRole: roleSpec,
  saveRiskSettings: {
    access: 'operations',
    request: z
      .object({
        warningPct: z.int().min(1).max(500),
        liquidationPct: z.int().min(1).max(100),
        expected: createExpectedSchema<RiskSettings>(),
      })
      .refine(
        ({ warningPct, liquidationPct }) => liquidationPct < warningPct,
        describeRule('LiquidationAboveWarning', 'liquidationPct'),
      ),
    response: z.void(),
  },
  saveTransferSettings: {
    access: 'operations',
    request: bankAccountSchema.extend({
      holderName: z.string().trim().min(1).pipe(bankAccountSchema.shape.holderName),
      newBankLinkWaitHours: z.int().min(0).max(720),
      expected: createExpectedSchema<TransferSettings>(),
    }),
    response: z.void(),
  },
  /** `note` says what was done, and is kept in the audit log. */
  resolveIncident: {
    access: 'operations',
    request: z.object({ id: documentIdSchema, note: z.string().trim().min(1).max(500) }),
    response: z.void(),
  },
  /** Lists the contracts in which clients hold positions. */
  listContractExposures: {
    access: 'operations',
    request: z.object({}),
    response: z.custom<ContractExposure[]>(),
  },
} satisfies CallableSpecs;
