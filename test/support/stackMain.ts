// Runs a stack with no saved data: forked by a test run, or
// started with `npm run test:stack` so that several runs can share it.
import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { findFreePorts } from '../../dev/stack/ports';
import { runStack } from '../../dev/stack/runStack';
import { getTestDataDirectory } from '../indexes/indexUsage';

const { values } = parseArgs({
  options: {
    functions: { type: 'string', default: 'serial' },
    web: { type: 'string', default: 'live' },
    prices: { type: 'string', default: 'still' },
  },
});
const ports = await findFreePorts();
const dataDirectory = getTestDataDirectory(ports);

await runStack({
  ports,
  functionsMode: values.functions,
  webMode: values.web,
  dataDirectory,
  isPersistent: false,
  isSelfDriven: values.prices === 'moving',
  hasRealHours: false,
});
process.on('exit', () => rmSync(dataDirectory, { recursive: true, force: true }));

if (process.send) {
  process.send(ports.app);
} else {
  console.log(`Ready. Run tests against this stack with PHUSA_TEST_PORT=${ports.app}`);
}
