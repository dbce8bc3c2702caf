import type { FirebaseServices } from '../api/firebase';
import type { Device } from '../device/types';
import { createRequiredContext } from '../utils/createRequiredContext';

/** The services behind the screens. `firebase` is replaced at each sign-out. */
export type Platform = { firebase: FirebaseServices; device: Device };

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>('PlatformContext');

export function useDevice(): Device {
  return usePlatform().device;
}
