import { trigger } from 'react-native-haptic-feedback';

export type Haptics = { playSuccess: () => void; playError: () => void };

export const haptics: Haptics = {
  playSuccess: () => trigger('notificationSuccess'),
  playError: () => trigger('notificationError'),
};
