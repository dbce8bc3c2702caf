import type { QuoteDetail } from './types';

/** A detail has about 100 values and changes every second. As fields they are several times larger to send. */
export type StoredQuoteDetail = { json: string };

export function encodeQuoteDetail(detail: QuoteDetail): StoredQuoteDetail {
  return { json: JSON.stringify(detail) };
}

export function decodeQuoteDetail({ json }: StoredQuoteDetail): QuoteDetail {
  return JSON.parse(json);
}
