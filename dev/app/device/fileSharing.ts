import type { FileSharing, SharedFile } from '@phusa/mobile/src/device/fileSharing';

/** Sharing and saving both download the file. */
export const fileSharing: FileSharing = {
  async shareFile(file) {
    downloadFile(file);
    return 'shared';
  },
  async saveImage(file) {
    downloadFile(file);
    return 'saved';
  },
  deleteSharedFiles: async () => URL.revokeObjectURL(lastFileUrl),
};

let lastFileUrl = '';

function downloadFile({ name, mimeType, content, encoding }: SharedFile): void {
  const data =
    encoding === 'base64'
      ? Uint8Array.from(atob(content), character => character.charCodeAt(0))
      : content;
  URL.revokeObjectURL(lastFileUrl);
  lastFileUrl = URL.createObjectURL(new Blob([data], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastFileUrl, download: name }).click();
}
