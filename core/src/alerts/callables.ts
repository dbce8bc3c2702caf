import { z } from 'zod';
import { clientIdSchema, symbolSchema } from '../api/schemas';
import type { CallableSpecs } from '../api/types';
import type { PriceAlert } from './types';

export type AlertRefusalCode = 'TooManyAlerts' | 'AlertAlreadyReached';

export const alertCallables = {
  createAlert: {
    access: 'client',
    request: z.object({ id: clientIdSchema, symbol: symbolSchema, price: z.number() }),
    response: z.custom<PriceAlert>(),
  },
  deleteAlert: {
    access: 'client',
    request: z.object({ id: clientIdSchema }),
    response: z.void(),
  },
} satisfies CallableSpecs;
