import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { createPhonePersistence } from '../src/api/phonePersistence';
import { createTokenStore } from '../src/session/tokenStore';

// The Auth SDK's real React Native build, against a double of `fetch`.
const fetchDouble = jest.spyOn(globalThis, 'fetch');

const SIGN_IN_REPLY = {
  idToken: 'id-token',
  refreshToken: 'refresh-token',
  expiresIn: '3600',
  users: [{ localId: 'user' }],
};

let app;

afterEach(() => deleteApp(app));

async function startAuth(tokenStore) {
  app = initializeApp({ apiKey: 'key' });
  const auth = initializeAuth(app, { persistence: createPhonePersistence(tokenStore) });
  await auth.authStateReady();
  return auth;
}

async function createSavedTokens() {
  const tokenStore = createTokenStore(null);
  fetchDouble.mockImplementation(async () => Response.json(SIGN_IN_REPLY));
  await signInWithCustomToken(await startAuth(tokenStore), 'custom-token');
  await deleteApp(app);
  return tokenStore.serialize();
}

test('an offline start restores the user from the saved tokens', async () => {
  jest.useFakeTimers();
  const savedTokens = await createSavedTokens();
  fetchDouble.mockRejectedValue(new TypeError('Network request failed'));

  const { currentUser } = await startAuth(createTokenStore(savedTokens));

  expect([currentUser.uid, currentUser.refreshToken]).toEqual(['user', 'refresh-token']);
});
