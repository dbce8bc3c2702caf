import { camera } from './camera';
import { clipboard } from './clipboard';
import { fileSharing } from './fileSharing';
import { haptics } from './haptics';
import HtmlView from './HtmlView';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';
import type { Device } from './types';
import WebPage from './WebPage';

/** The real adapters, for a phone entry point. The crash reporter needs configuration, so the entry adds it. */
export const nativeAdapters: Omit<Device, 'crashReporter'> = {
  camera,
  clipboard,
  fileSharing,
  haptics,
  notifications,
  secureStorage,
  HtmlView,
  WebPage,
};
