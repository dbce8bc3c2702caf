import type { FunctionsContext } from '@phusa/backend/context';
import { type CallFunction, decodeRefusal, type User } from '@phusa/core';
import { getFunctionsUrl, getLocalUrl, type Ports } from './addresses';

/** Returns an ID token for `user` from the Auth emulator, as a completed OTP sign-in would. */
export async function createIdToken(
  { auth }: FunctionsContext,
  ports: Ports,
  user: Pick<User, 'id' | 'sessionVersion'>,
): Promise<string> {
  const customToken = await auth.createCustomToken(user.id, {
    sessionVersion: user.sessionVersion,
  });
  return exchangeCustomToken(ports, customToken);
}

export async function exchangeCustomToken(ports: Ports, token: string): Promise<string> {
  const url = `${getLocalUrl(ports.auth)}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=dev`;
  const response = await postJson(url, { token, returnSecureToken: true });
  return (await response.json()).idToken;
}

/** Calls functions over HTTP with `idToken`, or signed out when it is null. */
export function createFunctionsClient(ports: Ports, idToken: string | null): CallFunction {
  return async (name, data) => {
    const headers: Record<string, string> = idToken ? { authorization: `Bearer ${idToken}` } : {};
    const response = await postJson(`${getFunctionsUrl(ports)}/${name}`, { data }, headers);
    const { result, error } = await response.json();
    if (error) {
      throw (
        decodeRefusal(error) ??
        new Error(`${name} failed with HTTP ${response.status}: ${error.message}`)
      );
    }
    return result;
  };
}

function postJson(
  url: string,
  body: unknown,
  headers: Record<string, string> = {},
): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}
