import { SECOND_MS } from '@phusa/core';
import type { SmsSender } from '../context';

export type SmsGatewayConfig = { url: string; token: string; timeoutMs?: number };

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

/** Posts `{ to, text }` as JSON to the configured SMS gateway. */
export function createHttpSmsSender({
  url,
  token,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmsGatewayConfig): SmsSender {
  return {
    async sendSms(phone, text) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ to: phone, text }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`SMS gateway responded with HTTP ${response.status}`);
      }
    },
  };
}
