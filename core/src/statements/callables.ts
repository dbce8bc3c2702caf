import { z } from 'zod';
import type { CallableSpecs } from '../api/types';
import { CSV_DELIMITERS } from './csv';
import type { Statement, StatementPage } from './types';

const periodSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'to must not precede from' });

export const statementCallables = {
  getStatement: {
    access: 'client',
    request: periodSchema,
    response: z.custom<Statement>(),
  },
  /** Takes the `nextRange` of the previous page. */
  listStatementLines: {
    access: 'client',
    request: z.object({ afterSequence: z.int().min(0), throughSequence: z.int().min(0) }),
    response: z.custom<StatementPage>(),
  },
  exportStatement: {
    access: 'client',
    request: periodSchema.safeExtend({ delimiter: z.enum(CSV_DELIMITERS) }),
    response: z.custom<{ fileName: string; csv: string }>(),
  },
} satisfies CallableSpecs;
