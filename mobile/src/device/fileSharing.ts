export type FileSharing = object;

export const fileSharing: FileSharing = {};
