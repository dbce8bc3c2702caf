import type { EpochMs } from '@phusa/core';

export type SmsMessage = { id: number; to: string; text: string; receivedAt: EpochMs };

export type SmsInbox = {
  receiveSms: (message: Pick<SmsMessage, 'to' | 'text'>) => void;
  /** Newest first. */
  listSms: (filter: { to?: string }) => SmsMessage[];
};

/** Stands in for the SMS gateway. */
export function createSmsInbox(onMessage?: (message: SmsMessage) => void): SmsInbox {
  const messages: SmsMessage[] = [];
  return {
    receiveSms({ to, text }) {
      const message = { id: messages.length, to, text, receivedAt: Date.now() };
      messages.push(message);
      onMessage?.(message);
    },
    listSms: ({ to }) => messages.filter(message => !to || message.to === to).reverse(),
  };
}
