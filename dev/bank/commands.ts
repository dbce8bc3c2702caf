import type { CommandDependencies } from '../commands/commands';

export type BankCommands = object;

export function createBankCommands(_dependencies: CommandDependencies): BankCommands {
  return {};
}
