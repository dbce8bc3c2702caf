/**
 * The storage that the Auth SDK persists to. It is memory only, because the SDK deletes its saved
 * user when a read fails or the server errs at start; that must never reach secure storage.
 */
export type TokenStore = {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  serialize: () => string;
};

/** `serializedItems` is the result of an earlier `serialize`, or null for an empty store. */
export function createTokenStore(serializedItems: string | null): TokenStore {
  const items = new Map<string, string>(serializedItems ? JSON.parse(serializedItems) : []);
  return {
    getItem: key => items.get(key) ?? null,
    setItem(key, value) {
      items.set(key, value);
    },
    removeItem(key) {
      items.delete(key);
    },
    serialize: () => JSON.stringify([...items]),
  };
}
