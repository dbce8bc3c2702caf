import type { FileSharing } from '@phusa/mobile/src/device/fileSharing';

export const fileSharing: FileSharing = {};
