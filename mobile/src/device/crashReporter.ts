import type { CallableName } from '@phusa/core';

export type CrashReporter = {
  reportError: (error: unknown) => void;
  /** For a call with an unknown outcome. A refusal is not a failure. */
  reportFailedCall: (name: CallableName, error: unknown) => void;
};
