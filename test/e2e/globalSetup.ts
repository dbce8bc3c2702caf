import { startTestStack } from '../support/startTestStack';

export default function setUpStack() {
  return startTestStack({ web: 'built' });
}
