import { startTestStack } from '../support/startTestStack';
import { buildGateway } from './gatewayProcess';
import { compileAcceptor } from './venue/prepareVenue';

export default async function setUpFixTests() {
  compileAcceptor();
  await buildGateway();
  return startTestStack();
}
