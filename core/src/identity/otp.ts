import { z } from 'zod';
import { MINUTE_MS } from '../units';

export const OTP_LENGTH = 6;
export const OTP_LIFETIME_MS = 5 * MINUTE_MS;
export const OTP_MAX_ATTEMPTS = 5;
export const OTP_LOCK_MS = 15 * MINUTE_MS;

export const otpCodeSchema = z.string().length(OTP_LENGTH).regex(/^\d+$/);
