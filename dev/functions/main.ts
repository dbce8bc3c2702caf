import { createFunctions } from '@phusa/backend/functions/createFunctions';
import { onCall } from 'firebase-functions/https';
import { getConsecutivePorts, REGION } from '../stack/addresses';
import { createDevContext } from '../stack/devContext';

export default {
  ...createFunctions({
    region: REGION,
    createContext: () => createDevContext(getConsecutivePorts(Number(process.env.PHUSA_PORT))),
  }),
  /** The baseline of the order benchmarks. */
  doNothing: onCall({ region: REGION }, () => null),
};
