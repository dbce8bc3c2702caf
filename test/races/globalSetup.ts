import { startTestStack } from '../support/startTestStack';

/** One process serialises calls, so races need the emulator's parallel mode. */
export default function setUpStack() {
  return startTestStack({ functions: 'parallel' });
}
