import { createRoot } from 'react-dom/client';
import { createFirebase } from './api/firebase';
import BackofficeApp from './app/BackofficeApp';
import MissingSettings from './app/MissingSettings';
import { listMissingSettings, readConfig } from './config';

const root = createRoot(document.getElementById('root')!);
const missingSettings = listMissingSettings(import.meta.env);

if (missingSettings.length > 0) {
  root.render(<MissingSettings names={missingSettings} />);
} else {
  const { options, region } = readConfig(import.meta.env);
  root.render(<BackofficeApp firebase={createFirebase(options, region)} />);
}
