import { z } from 'zod';
import { clientInputSchema, EMPTY_CLIENT_VALUES } from '../../components/form/ClientField';

export const EMPTY_CREDIT_VALUES = { ...EMPTY_CLIENT_VALUES, separateFromId: null };

/** The fields shared by the dialogs that credit a client. An unticked checkbox holds `false`. */
export const creditInputSchema = clientInputSchema.safeExtend({
  separateFromId: z.string().nullable().catch(null),
});
