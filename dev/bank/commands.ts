import { getUsers } from '@phusa/backend/store/collections';
import { getTransferSettingsRef } from '@phusa/backend/store/settings';
import type {
  BankFeedResponse,
  IncomingRow,
  RowOutcome,
} from '@phusa/backend/transfers/bankFeedFormat';
import { readOrIssueMemoCode } from '@phusa/backend/transfers/getDepositInfo';
import { formatHolderName } from '@phusa/core';
import type { CommandDependencies } from '../commands/commands';
import { createBankReference, postToBankFeed } from './feedClient';

export type Depositor = { phone: string; holderName: string; memoCode: string };

export type BankTransfer = Pick<IncomingRow, 'amountVnd'> & Partial<IncomingRow>;

export type BankCommands = {
  /** Lists the Active clients as their banks know them. */
  listDepositors: () => Promise<Depositor[]>;
  /** Reports an incoming transfer to the bank feed. Passing the returned `row` again replays it. */
  sendBankTransfer: (
    transfer: BankTransfer,
  ) => Promise<{ row: IncomingRow; bankReference: string; outcome: RowOutcome }>;
};

export function createBankCommands({ context }: CommandDependencies): BankCommands {
  const { db, clock, config } = context;
  return {
    async listDepositors() {
      const users = await getUsers(db).where('kycState', '==', 'Active').get();
      const depositors = await Promise.all(
        users.docs.map(async user => ({
          phone: user.data().phone,
          holderName: formatHolderName(user.data().fullName),
          memoCode: await readOrIssueMemoCode(db, user.id),
        })),
      );
      return depositors.sort((first, second) => first.phone.localeCompare(second.phone));
    },

    async sendBankTransfer(transfer) {
      const settings = await getTransferSettingsRef(db).get();
      const row: IncomingRow = {
        direction: 'in',
        reference: createBankReference(),
        accountNumber: settings.get('designatedBank.accountNumber'),
        postedAt: new Date(clock.now()).toISOString(),
        ...transfer,
      };
      const response = await postToBankFeed(config, JSON.stringify({ transactions: [row] }));
      if (!response.ok) {
        throw new Error(`bankFeed answered HTTP ${response.status}: ${await response.text()}`);
      }
      const { results } = (await response.json()) as BankFeedResponse;
      return { row, bankReference: row.reference, outcome: results[0].outcome };
    },
  };
}
