import {
  type BankAccount,
  type BankLink,
  isSameName,
  maskAccountNumber,
  Refusal,
  type User,
} from '@phusa/core';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { createKeyedHash } from '../auth/keyedHash';
import type { FunctionsContext } from '../context';
import { getBankLinks } from '../store/collections';
import { defineCollection } from '../store/defineCollection';
import { readRequiredDocument } from '../store/readRequiredDocument';

const LINK_ID_LENGTH = 32;

/** `bankAccounts/{bankLinkId}` holds the full number, which no client can read. */
const getBankAccounts = defineCollection<BankAccount & { userId: string }>('bankAccounts');

/** Returns a link's full account details. They outlive the link, for withdrawals that name it. */
export async function readBankAccount(db: Firestore, bankLinkId: string): Promise<BankAccount> {
  const { bankCode, accountNumber, holderName } = await readRequiredDocument(
    getBankAccounts(db).doc(bankLinkId),
  );
  return { bankCode, accountNumber, holderName };
}

export async function listBankLinks(db: Firestore, userId: string): Promise<BankLink[]> {
  const { docs } = await getBankLinks(db).where('userId', '==', userId).get();
  return docs.map(snapshot => snapshot.data());
}

/** The same account of the same user always gets the same id, so it cannot be linked twice. */
export function getBankLinkId(
  { config }: FunctionsContext,
  userId: string,
  { bankCode, accountNumber }: BankAccount,
): string {
  const hash = createKeyedHash(config, ['bankLink', userId, bankCode, accountNumber]);
  return hash.slice(0, LINK_ID_LENGTH);
}

export function assertOwnAccount(user: User, { holderName }: BankAccount): void {
  if (!isSameName(holderName, user.fullName)) {
    throw new Refusal('HolderNameMismatch');
  }
}

export function writeBankLink(
  context: FunctionsContext,
  batch: WriteBatch,
  bankAccount: BankAccount,
  fields: Pick<BankLink, 'userId' | 'verified' | 'isFromOnboarding'>,
): void {
  const { db, clock } = context;
  const { bankCode, accountNumber, holderName } = bankAccount;
  const { userId } = fields;
  const id = getBankLinkId(context, userId, bankAccount);
  batch.set(getBankAccounts(db).doc(id), { userId, bankCode, accountNumber, holderName });
  batch.create(getBankLinks(db).doc(id), {
    ...fields,
    id,
    bankCode,
    accountNumberMasked: maskAccountNumber(accountNumber),
    holderName,
    rejectionReason: null,
    createdAt: clock.now(),
  });
}

/** Deletes the full numbers too, so it is only for a user who has never withdrawn. */
export async function deleteBankLinks(
  db: Firestore,
  batch: WriteBatch,
  userId: string,
): Promise<void> {
  for (const { id } of await listBankLinks(db, userId)) {
    batch.delete(getBankLinks(db).doc(id)).delete(getBankAccounts(db).doc(id));
  }
}
