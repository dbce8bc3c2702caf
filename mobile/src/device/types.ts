import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { CrashReporter } from './crashReporter';
import type { FileSharing } from './fileSharing';
import type { Haptics } from './haptics';
import type { HtmlViewComponent } from './HtmlView';
import type { Notifications } from './notifications';
import type { SecureStorage } from './secureStorage';
import type { WebPageComponent } from './WebPage';

/** The phone's native services. Screens reach them through `useDevice`, and import only their types. */
export type Device = {
  camera: Camera;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  fileSharing: FileSharing;
  haptics: Haptics;
  notifications: Notifications;
  secureStorage: SecureStorage;
  HtmlView: HtmlViewComponent;
  WebPage: WebPageComponent;
};
