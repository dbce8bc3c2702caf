export const PIN_LENGTH = 6;
export const PIN_MAX_ATTEMPTS = 5;

const DIGIT_RUNS = ['01234567890', '09876543210'];

/** True for the PINs that are guessed first: one repeated digit, or consecutive digits. */
export function isGuessablePin(pin: string): boolean {
  return new Set(pin).size === 1 || DIGIT_RUNS.some(run => run.includes(pin));
}
