import { z } from 'zod';

const LOOPBACK_HOSTS = ['127.0.0.1', '[::1]', 'localhost'];

/** Plain HTTP would expose the token and sign-in codes, so only a proxy on the same host may use it. */
function isConfidential(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname));
}

export const smsSettingsSchema = z.object({
  SMS_GATEWAY_URL: z.url({ abort: true }).refine(isConfidential, 'Expected an https URL'),
  SMS_GATEWAY_TOKEN: z.string(),
});
