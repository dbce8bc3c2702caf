import { type BankLink, type CallableName, Refusal, type User } from '@phusa/core';
import type { FunctionsContext } from '../context';
import type { Handler } from '../functions/types';
import { auditViewing, writeAuditEntry } from '../staff/audit';
import { getBankLinks } from '../store/collections';
import { retryOnConflict } from '../store/retryOnConflict';
import { readBankAccount } from './bankAccounts';

type Decision = { action: CallableName; linkId: string; changes: Partial<BankLink> };

/** Returns the full number of a link under review, for checking its holder. Viewing is audited. */
export const getBankLinkAccount: Handler<'getBankLinkAccount'> = async (context, staff, { id }) => {
  assertReviewable(staff, (await getBankLinks(context.db).doc(id).get()).data());
  const bankAccount = await readBankAccount(context.db, id);
  await auditViewing(context, {
    actorId: staff.id,
    action: 'getBankLinkAccount',
    target: `bankLinks/${id}`,
  });
  return bankAccount;
};

export const verifyBankLink: Handler<'verifyBankLink'> = (context, staff, { id }) =>
  commitDecision(context, staff, {
    action: 'verifyBankLink',
    linkId: id,
    changes: { verified: true },
  });

export const rejectBankLink: Handler<'rejectBankLink'> = (context, staff, { id, reason }) =>
  commitDecision(context, staff, {
    action: 'rejectBankLink',
    linkId: id,
    changes: { rejectionReason: reason },
  });

function commitDecision(
  context: FunctionsContext,
  staff: User,
  { action, linkId, changes }: Decision,
): Promise<void> {
  const linkRef = getBankLinks(context.db).doc(linkId);
  return retryOnConflict(async () => {
    const snapshot = await linkRef.get();
    assertReviewable(staff, snapshot.data());
    const batch = context.db.batch();
    batch.update(linkRef, changes, { lastUpdateTime: snapshot.updateTime });
    writeAuditEntry(context, batch, {
      actorId: staff.id,
      action,
      target: linkRef.path,
      before: { verified: false },
      after: changes,
    });
    await batch.commit();
  });
}

function assertReviewable(staff: User, link: BankLink | undefined): void {
  if (!link) {
    throw new Refusal('NotFound');
  }
  if (link.userId === staff.id) {
    throw new Refusal('SelfApproval');
  }
  if (link.verified || link.rejectionReason) {
    throw new Refusal('AlreadyHandled');
  }
}
