import { getTransferSettingsRef } from '@phusa/backend/store/settings';
import { SAMPLE_TRANSFER_SETTINGS } from '../bank/sampleSettings';
import type { Seed } from './seedDatabase';

export const seedBank: Seed = async ({ db }) => {
  const settingsRef = getTransferSettingsRef(db);
  if (!(await settingsRef.get()).exists) {
    await settingsRef.create(SAMPLE_TRANSFER_SETTINGS);
  }
};
