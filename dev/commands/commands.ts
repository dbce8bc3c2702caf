import type { FunctionsContext } from '@phusa/backend/context';
import { type BankCommands, createBankCommands } from '../bank/commands';
import type { Market } from '../market/startMarket';
import { createReviewCommands, type ReviewCommands } from '../review/commands';
import type { SmsInbox } from '../sms/smsInbox';
import type { Ports } from '../stack/addresses';

export type CommandDependencies = {
  context: FunctionsContext;
  ports: Ports;
  market: Market;
  smsInbox: SmsInbox;
};

/** What the dev panel and the tests can ask of the running stack. Each takes one JSON argument at most. */
export type Commands = { getPorts: () => Ports } & BankCommands &
  Market['commands'] &
  ReviewCommands &
  SmsInbox;

export function createCommands(dependencies: CommandDependencies): Commands {
  return {
    getPorts: () => dependencies.ports,
    ...createBankCommands(dependencies),
    ...dependencies.market.commands,
    ...createReviewCommands(dependencies),
    ...dependencies.smsInbox,
  };
}
