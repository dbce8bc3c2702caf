import { PermissionsAndroid, Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

export type SharedFile = {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
};

/** `shared` means that the user picked a target in the share sheet. Backing out is not an error. */
export type ShareOutcome = 'saved' | 'shared' | 'cancelled';

export type FileSharing = {
  shareFile: (file: SharedFile) => Promise<ShareOutcome>;
  /** Puts an image among the user's photos. Rejects if the user denies the permission. */
  saveImage: (file: SharedFile) => Promise<ShareOutcome>;
  /** Deletes the app's own copy of the last file. */
  deleteSharedFiles: () => Promise<void>;
};

const SHARED_DIRECTORY = `${Dirs.CacheDir}/shared`;

/** From this API level an app adds images without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

export const fileSharing: FileSharing = { shareFile, saveImage, deleteSharedFiles };

async function shareFile(file: SharedFile): Promise<ShareOutcome> {
  const path = await writeSharedFile(file);
  const { success } = await Share.open({
    url: `file://${path}`,
    type: file.mimeType,
    failOnCancel: false,
  });
  return success ? 'shared' : 'cancelled';
}

async function saveImage(file: SharedFile): Promise<ShareOutcome> {
  if (Platform.OS !== 'android') {
    // On iOS `cpExternal` does not reach Photos. The share sheet's "Save Image" does.
    return shareFile(file);
  }
  if (Platform.Version < SCOPED_STORAGE_API_LEVEL) {
    const status = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
    if (status !== 'granted') {
      throw new Error(`WRITE_EXTERNAL_STORAGE must be granted, got ${status}`);
    }
  }
  await FileSystem.cpExternal(await writeSharedFile(file), file.name, 'images');
  return 'saved';
}

async function deleteSharedFiles(): Promise<void> {
  if (await FileSystem.exists(SHARED_DIRECTORY)) {
    await FileSystem.unlink(SHARED_DIRECTORY);
  }
}

/** The file stays until the next one, because an Android target reads it after the sheet closes. */
async function writeSharedFile({ name, content, encoding }: SharedFile): Promise<string> {
  const path = `${SHARED_DIRECTORY}/${name}`;
  await deleteSharedFiles();
  await FileSystem.mkdir(SHARED_DIRECTORY);
  await FileSystem.writeFile(path, content, encoding);
  return path;
}
