import type { Notifications } from '@phusa/mobile/src/device/notifications';

export const notifications: Notifications = {};
