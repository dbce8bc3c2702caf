import { PermissionsAndroid, Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { fileSharing } from '../src/device/fileSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    cpExternal: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const CSV = { name: 'a.csv', mimeType: 'text/csv', content: '\ufeffSố dư', encoding: 'utf8' };
const IMAGE = { name: 'qr.png', mimeType: 'image/png', content: 'iVBORw0K', encoding: 'base64' };

function emulateAndroid(apiLevel, permissionStatus) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permissionStatus);
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  Share.open.mockResolvedValue({ success: true, message: '' });
});

test('shareFile writes the content to the cache and opens the share sheet with that file', async () => {
  await expect(fileSharing.shareFile(CSV)).resolves.toBe('shared');

  expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/shared/a.csv', CSV.content, 'utf8');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/shared/a.csv', type: 'text/csv' }),
  );
});

test('dismissing the share sheet is not an error', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true, message: 'CANCELED' };
  });

  await expect(fileSharing.shareFile(CSV)).resolves.toBe('cancelled');
});

test('a failed write rejects and opens no share sheet', async () => {
  FileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(fileSharing.shareFile(CSV)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

test('sharing a file deletes the previous one', async () => {
  FileSystem.exists.mockResolvedValue(true);

  await fileSharing.shareFile(CSV);

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/shared');
});

test('saveImage opens the share sheet on iOS', async () => {
  await expect(fileSharing.saveImage(IMAGE)).resolves.toBe('shared');
});

test('saveImage copies to the gallery without a permission from Android 10', async () => {
  emulateAndroid(29, 'denied');

  await expect(fileSharing.saveImage(IMAGE)).resolves.toBe('saved');
  expect(FileSystem.cpExternal).toHaveBeenCalledWith('/cache/shared/qr.png', 'qr.png', 'images');
});

test('saveImage saves on Android 9 once the permission is granted', async () => {
  emulateAndroid(28, 'granted');

  await expect(fileSharing.saveImage(IMAGE)).resolves.toBe('saved');
});

test('saveImage rejects on Android 9 when the permission is denied', async () => {
  emulateAndroid(28, 'denied');

  await expect(fileSharing.saveImage(IMAGE)).rejects.toThrow('WRITE_EXTERNAL_STORAGE');
});
