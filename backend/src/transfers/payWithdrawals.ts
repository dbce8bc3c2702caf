import { canMoveTransfer, Refusal } from '@phusa/core';
import { updateAccount } from '../accounts/updateAccount';
import { readBankAccount } from '../bankLinks/bankAccounts';
import type { Handler } from '../functions/types';
import { auditViewing, writeAuditEntry } from '../staff/audit';
import { getTransfers } from './collections';
import { moveWithdrawal, readTransfer } from './moveWithdrawal';

export const advanceWithdrawal: Handler<'advanceWithdrawal'> = async (
  context,
  staff,
  { id, ...changes },
) => {
  const { db } = context;
  const { userId } = await readTransfer(db, id);
  if (userId === staff.id) {
    throw new Refusal('SelfApproval');
  }
  return updateAccount(db, userId, async (account, batch) => {
    const stored = await readTransfer(db, id);
    if (!canMoveTransfer(stored.status, changes.status)) {
      throw new Refusal('AlreadyHandled', { status: stored.status });
    }
    writeAuditEntry(context, batch, {
      actorId: staff.id,
      action: 'advanceWithdrawal',
      target: getTransfers(db).doc(id).path,
      before: { status: stored.status },
      after: changes,
    });
    const processorId = stored.processorId ?? staff.id;
    return moveWithdrawal(context, batch, account, { ...stored, ...changes, processorId });
  });
};

/** Only the processor gets the number, so two people cannot both pay one withdrawal. */
export const revealPayoutAccount: Handler<'revealPayoutAccount'> = async (
  context,
  staff,
  { id },
) => {
  const { db } = context;
  const { status, processorId, bankLinkId } = await readTransfer(db, id);
  if (bankLinkId === null || status !== 'Processing' || processorId !== staff.id) {
    throw new Refusal('AlreadyHandled', { status });
  }
  await auditViewing(context, {
    actorId: staff.id,
    action: 'revealPayoutAccount',
    target: getTransfers(db).doc(id).path,
  });
  return readBankAccount(db, bankLinkId);
};
