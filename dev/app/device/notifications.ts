import type { Notifications } from '@phusa/mobile/src/device/notifications';

const DISPLAY_DURATION_MS = 4000;

const BANNER_STYLE = `
  position: fixed; top: 8px; left: 8px; right: 8px; z-index: 10000; padding: 10px 14px;
  border-radius: 14px; background: #2a2d33; color: #f4f7f8; white-space: pre-line;
  font: 13px/18px IBMPlexSans-Regular, sans-serif; pointer-events: none;`;

let currentBanner: HTMLElement | undefined;

/** Draws the newest notification as a banner through which taps pass, so it cannot be pressed. */
export const notifications: Notifications = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  openSettings: async () => console.info('notifications: open settings'),
  async showNotification({ title, body }) {
    const banner = document.createElement('div');
    banner.role = 'status';
    banner.dataset.testid = 'system-notification';
    banner.style.cssText = BANNER_STYLE;
    banner.textContent = `${title}\n${body}`;
    currentBanner?.remove();
    currentBanner = document.body.appendChild(banner);
    setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
  },
  clearNotifications: async () => currentBanner?.remove(),
  addPressListener: () => () => {},
};
