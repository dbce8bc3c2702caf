import { text } from 'node:stream/consumers';
import { SECOND_MS } from '@phusa/core';

export type DownloadLimits = { timeoutMs: number; maxBytes: number };

export const DOWNLOAD_LIMITS: DownloadLimits = { timeoutMs: 10 * SECOND_MS, maxBytes: 5_000_000 };

export async function downloadText(
  url: string,
  { timeoutMs, maxBytes }: DownloadLimits,
): Promise<string> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`The source responded with HTTP ${response.status}`);
  }
  return text(limitSize(response.body, maxBytes));
}

async function* limitSize(
  chunks: AsyncIterable<Uint8Array>,
  maxBytes: number,
): AsyncIterable<Uint8Array> {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new Error(`The response exceeds the limit of ${maxBytes} bytes`);
    }
    yield chunk;
  }
}
