import type { z } from 'zod';
import type { Role } from '../staff/types';

export type CallableSpec = {
  /** `client` is any signed-in user; a role is checked against `staff/{userId}`. */
  access: 'public' | 'client' | Role;
  /** The callable protocol encodes `undefined` as null, so optional fields are `nullish`. */
  request: z.ZodType;
  /** Carries the response type. Responses come from our own server and are not validated. */
  response: z.ZodType;
};

export type CallableSpecs = Record<string, CallableSpec>;
