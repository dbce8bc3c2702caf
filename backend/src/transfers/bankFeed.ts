import type { Response } from 'express';
import { z } from 'zod';
import type { Endpoint } from '../functions/types';
import {
  type BankFeedResponse,
  bankFeedSchema,
  isSignatureValid,
  MAX_BODY_BYTES,
  SIGNATURE_HEADER,
} from './bankFeedFormat';
import { receiveDeposit } from './receiveDeposit';

/** The webhook of docs/bank-feed.md. It validates the whole request before it stores any row. */
export const handleBankFeed: Endpoint = async (context, request, response) => {
  // The runtime sets no `rawBody` on a request without a body.
  const body = request.rawBody ?? Buffer.alloc(0);
  const signature = request.header(SIGNATURE_HEADER) ?? '';
  if (request.method !== 'POST') {
    return sendError(response.set('allow', 'POST'), 405, 'The method must be POST');
  }
  if (body.length > MAX_BODY_BYTES) {
    return sendError(response, 413, `The body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  if (!isSignatureValid(signature, body, context.config.bankFeedSecret)) {
    return sendError(response, 401, `The ${SIGNATURE_HEADER} header is missing or incorrect`);
  }
  if (!request.is('application/json')) {
    return sendError(response, 415, 'The content-type must be application/json');
  }
  const parsed = bankFeedSchema.safeParse(request.body);
  if (!parsed.success) {
    context.logger.error('The bank feed sent a signed request that does not match the schema');
    return sendError(response, 400, z.prettifyError(parsed.error));
  }

  const results: BankFeedResponse['results'] = [];
  for (const row of parsed.data.transactions) {
    const outcome = row.direction === 'in' ? await receiveDeposit(context, row) : 'ignored';
    results.push({ reference: row.reference, outcome });
  }
  response.json({ results });
};

function sendError(response: Response, status: number, error: string): void {
  response.status(status).json({ error });
}
