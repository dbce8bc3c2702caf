import { randomInt } from 'node:crypto';
import type { FunctionsConfig } from '@phusa/backend/context';
import { SIGNATURE_HEADER, signFeedBody } from '@phusa/backend/transfers/bankFeedFormat';

export function createBankReference(): string {
  return `FT${randomInt(1e13, 1e14)}`;
}

/** Posts `body` to the bank feed, signed as the bank would sign it. */
export function postToBankFeed(
  { functionsUrl, bankFeedSecret }: FunctionsConfig,
  body: string,
): Promise<Response> {
  return fetch(`${functionsUrl}/bankFeed`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      [SIGNATURE_HEADER]: signFeedBody(body, bankFeedSecret),
    },
    body,
  });
}
