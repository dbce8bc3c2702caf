import type { InboxItem } from '@phusa/core';
import pLimit from 'p-limit';
import type { BackendContext } from '../context';
import { getInbox, getUsers } from '../store/collections';
import { composeSmsText } from './smsTexts';

const MAX_CONCURRENT_SENDS = 16;

/**
 * Sends the SMS of every inbox item that still owes one. Calls must not overlap. An item is
 * marked after its SMS is accepted, so a crash in between repeats a warning but never loses one.
 */
export async function sendPendingSms(context: BackendContext): Promise<void> {
  const { docs } = await getInbox(context.db).where('isSmsPending', '==', true).get();
  await pLimit(MAX_CONCURRENT_SENDS).map(docs, async snapshot => {
    try {
      await sendItemSms(context, snapshot.data());
    } catch (error) {
      context.logger.error({ err: error, itemId: snapshot.id }, 'An SMS failed and stays pending');
    }
  });
}

async function sendItemSms({ db, sms }: BackendContext, item: InboxItem): Promise<void> {
  const user = (await getUsers(db).doc(item.userId).get()).data();
  if (user?.phone) {
    await sms.sendSms(user.phone, composeSmsText(item, user.locale));
  }
  await getInbox(db).doc(item.id).update({ isSmsPending: false });
}
