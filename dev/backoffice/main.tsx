import { createFirebase } from '@phusa/backoffice/src/api/firebase';
import BackofficeApp from '@phusa/backoffice/src/app/BackofficeApp';
import { createRoot } from 'react-dom/client';
import { connectEmulators } from '../app/connectEmulators';
import { runCommand } from '../commands/client';
import { PROJECT_ID, REGION } from '../stack/addresses';
import SignInHelp from './SignInHelp';

const ports = await runCommand('getPorts');
const firebase = createFirebase({ projectId: PROJECT_ID, apiKey: 'dev' }, REGION);
// This must follow with no await between: Auth restores a saved session on the next tick.
connectEmulators(firebase, ports);

createRoot(document.getElementById('root')!).render(
  <>
    <BackofficeApp firebase={firebase} />
    <SignInHelp auth={firebase.auth} />
  </>,
);
