import type { Device } from '@phusa/mobile/src/device/types';
import { camera } from './camera';
import { consoleCrashReporter } from './crashReporter';
import { fileSharing } from './fileSharing';
import HtmlView from './HtmlView';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';
import WebPage from './WebPage';

/** Browser stand-ins for the phone's native services. */
export const browserDevice: Device = {
  camera,
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  crashReporter: consoleCrashReporter,
  fileSharing,
  haptics: {
    playSuccess: () => console.info('haptic: success'),
    playError: () => console.info('haptic: error'),
  },
  notifications,
  secureStorage,
  HtmlView,
  WebPage,
};
