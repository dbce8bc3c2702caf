import type { EpochMs } from '../units';

export const ROLES = ['operations', 'analyst', 'admin'] as const;

export type Role = (typeof ROLES)[number];

/** `staff/{userId}`. Read on every staff call, so a removed role stops working at once. */
export type StaffMember = { userId: string; phone: string; roles: Role[] };

/** `audit/{id}`. Committed in the same batch as the change that it records. */
export type AuditEntry = {
  id: string;
  actorId: string;
  /** The name of the callable. */
  action: string;
  /** The path of the document acted on. */
  target: string;
  before: object | null;
  after: object | null;
  createdAt: EpochMs;
};

/** The `actorId` of a change made with `npm run grant-admin`. */
export const COMMAND_LINE_ACTOR_ID = 'commandLine';
