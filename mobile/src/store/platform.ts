import type { FirebaseServices } from '../api/firebase';
import type { Device } from '../device/types';
import { createRequiredContext } from '../utils/createRequiredContext';

/** Everything that an entry point hands to the app. */
export type Platform = { firebase: FirebaseServices; device: Device };

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>('PlatformContext');

export function useDevice(): Device {
  return usePlatform().device;
}
