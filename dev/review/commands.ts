import type { CommandDependencies } from '../commands/commands';

export type ReviewCommands = object;

export function createReviewCommands(_dependencies: CommandDependencies): ReviewCommands {
  return {};
}
