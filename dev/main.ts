import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { ROOT_DIRECTORY } from '../scripts/bundleNodeEntry';
import { TEST_LOGINS } from './accounts/testLogins';
import { DEFAULT_FIRST_PORT, getConsecutivePorts, getLocalUrl } from './stack/addresses';
import { runStack } from './stack/runStack';

const { values } = parseArgs({ options: { 'real-hours': { type: 'boolean', default: false } } });
const ports = getConsecutivePorts(Number(process.env.PHUSA_PORT ?? DEFAULT_FIRST_PORT));

console.log('Starting Phusa. This takes about half a minute.');
process.once('SIGINT', () => console.log('\nStopping and saving the data.'));
await runStack({
  ports,
  functionsMode: 'serial',
  webMode: 'live',
  dataDirectory: join(ROOT_DIRECTORY, '.data', 'dev'),
  isPersistent: true,
  isSelfDriven: true,
  hasRealHours: values['real-hours'],
  onSms: ({ to, text }) => console.log(`  SMS to ${to}: ${text}`),
});

console.log(`
  App          ${getLocalUrl(ports.app)}
  Back office  ${getLocalUrl(ports.backoffice)}

  Test logins. The code arrives here and in the SMS inbox beside the app.
${TEST_LOGINS.map(login => `    ${login.nationalPhone}  ${login.description}`).join('\n')}

  Ctrl-C stops everything and keeps the data. Delete .data/ to start over.
`);
