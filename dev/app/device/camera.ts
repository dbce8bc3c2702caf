import type { Camera } from '@phusa/mobile/src/device/camera';

export const camera: Camera = {};
