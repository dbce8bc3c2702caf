import type { FirebaseSettings } from '../api/firebase';

const SETTING_NAMES = [
  'firebaseApiKey',
  'firebaseProjectId',
  'functionsRegion',
  'sentryDsn',
] as const;

type SettingsFile = Record<(typeof SETTING_NAMES)[number], string>;

export type Settings = { firebase: FirebaseSettings; sentryDsn: string };

/** Throws an error that names every missing setting. */
export function parseSettings(file: SettingsFile): Settings {
  const missingNames = SETTING_NAMES.filter(name => !file[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`mobile/settings.json has no value for ${missingNames.join(', ')}`);
  }
  const { firebaseApiKey: apiKey, firebaseProjectId: projectId, functionsRegion, sentryDsn } = file;
  return { firebase: { apiKey, projectId, functionsRegion }, sentryDsn };
}
