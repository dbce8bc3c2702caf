import type { SecureStorage } from '../device/secureStorage';
import { createSerialQueue } from '../utils/serialQueue';

export type DraftName = 'register' | 'profile' | 'onboardingBank' | 'addedBank';

/** The unsubmitted text of a form, by field name. It is personal data, so only secure storage holds it. */
export type Draft = Record<string, string>;

const enqueue = createSerialQueue();
const latestDrafts = new Map<string, Draft>();

export async function readDraft(storage: SecureStorage, name: string): Promise<Draft> {
  return JSON.parse((await enqueue(() => storage.getItem(getDraftKey(name)))) ?? '{}');
}

/** Stores `draft`, or deletes the item if it is empty. A write is skipped when a newer one is queued. */
export function saveDraft(storage: SecureStorage, name: string, draft: Draft): Promise<void> {
  const key = getDraftKey(name);
  latestDrafts.set(key, draft);
  return enqueue(async () => {
    if (latestDrafts.get(key) !== draft) {
      return;
    }
    latestDrafts.delete(key);
    const isEmpty = Object.keys(draft).length === 0;
    await (isEmpty ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(draft)));
  });
}

export async function deleteDrafts(storage: SecureStorage, names: DraftName[]): Promise<void> {
  await Promise.all(names.map(name => saveDraft(storage, name, {})));
}

function getDraftKey(name: string): string {
  return `draft.${name}`;
}
