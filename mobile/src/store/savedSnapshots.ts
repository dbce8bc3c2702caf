import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'snapshot:';

/** Increment when a saved shape changes. A snapshot is a cache of the server, so it needs no migration. */
const FORMAT_VERSION = 1;

export async function loadSnapshot<Value>(key: string): Promise<Value | undefined> {
  const json = await AsyncStorage.getItem(getStorageKey(key));
  return json === null ? undefined : JSON.parse(json);
}

export function saveSnapshot(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(key), JSON.stringify(value));
}

export async function clearSnapshots(): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(
    storageKeys.filter(storageKey => storageKey.startsWith(KEY_PREFIX)),
  );
}

function getStorageKey(key: string): string {
  return `${KEY_PREFIX}${FORMAT_VERSION}:${key}`;
}
