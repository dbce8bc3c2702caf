import type { SessionStatus, User, UserPreferences } from '@phusa/core';
import { deleteApp } from 'firebase/app';
import { onIdTokenChanged, signInWithCustomToken } from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';
import type { Device } from '../device/types';
import { createTokenStore } from '../session/tokenStore';
import type { Platform } from '../store/platform';
import { createStream } from '../store/stream';
import { createApiClient } from './client';
import type { FirebaseFactory } from './firebase';
import { defineDocumentStream } from './streams';

export type SessionListener = {
  onUser: (user: User) => void;
  onTokens: (tokens: string) => void;
  /** The SDK dropped its user, or the server denied the user's own document. */
  onAccessLost: () => void;
};

/** One Firebase app. It exists only after an unlock or while signed out, and closing it drops its caches. */
export type Connection = {
  platform: Platform;
  signIn: (customToken: string) => Promise<void>;
  /** Returns the SDK's persisted state, which holds the refresh token. */
  getTokens: () => string;
  /** Returns the function that stops watching. */
  watchSession: (userId: string, listener: SessionListener) => () => void;
  getSessionStatus: (user: User) => Promise<SessionStatus>;
  savePreferences: (userId: string, preferences: Partial<UserPreferences>) => Promise<void>;
  close: () => void;
};

export function openConnection(
  createFirebase: FirebaseFactory,
  device: Device,
  savedTokens: string | null,
): Connection {
  const tokenStore = createTokenStore(savedTokens);
  const firebase = createFirebase(tokenStore);
  const platform = { firebase, device };
  const { callFunction } = createApiClient(platform);

  function watchSession(userId: string, listener: SessionListener): () => void {
    const stopWatchingTokens = onIdTokenChanged(firebase.auth, authUser =>
      authUser ? listener.onTokens(tokenStore.serialize()) : listener.onAccessLost(),
    );
    const userStream = createStream(defineDocumentStream<User>(`users/${userId}`), platform);
    const stopWatchingUser = userStream.subscribe(() => {
      const { data: user, isError } = userStream.getValue();
      if (user) {
        listener.onUser(user);
      } else if (isError) {
        listener.onAccessLost();
      }
    });
    return () => {
      stopWatchingTokens();
      stopWatchingUser();
      userStream.close();
    };
  }

  return {
    platform,
    watchSession,
    getTokens: tokenStore.serialize,
    async signIn(customToken) {
      await signInWithCustomToken(firebase.auth, customToken);
    },
    getSessionStatus: async ({ id, sessionVersion }) =>
      (await callFunction('checkSession', { userId: id, sessionVersion })).status,
    savePreferences: (userId, preferences) =>
      updateDoc(doc(firebase.db, 'users', userId), preferences),
    close() {
      deleteApp(firebase.auth.app).catch(device.crashReporter.reportError);
    },
  };
}
