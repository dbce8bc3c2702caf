import 'reflect-metadata';
import { once } from 'node:events';
import { isIP } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { connect, type TLSSocket } from 'node:tls';
import { SECOND_MS } from '@phusa/core';
import { MsgTransport, TcpDuplex } from 'jspurefix';
import type { Logger } from 'pino';
import type { OutgoingMessage } from './fields';
import { GuardedSession, type SessionListener } from './GuardedSession';
import { openSequenceStore, type SequenceStore } from './sequenceStore';
import { createSessionConfig, type FixSessionSettings } from './sessionConfig';

export type FixConnection = {
  isSynchronized: () => boolean;
  /** Returns the message's sequence number. Throws unless the session is synchronized. */
  send: (message: OutgoingMessage) => number;
  /** Logs out and stops reconnecting. */
  close: () => Promise<void>;
};

export type FixConnectionOptions = {
  settings: FixSessionSettings;
  /** Null restarts the sequence numbers at each logon. */
  sequences: SequenceStore | null;
  listener: SessionListener;
  logger: Logger;
};

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const LOGOUT_TIMEOUT_MS = 2 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 5 * SECOND_MS;

/** Keeps one FIX session logged on over TLS. */
export function openConnection(options: FixConnectionOptions): FixConnection {
  const { settings, sequences, listener } = options;
  const logger = options.logger.child({ fixSession: settings.senderCompId });
  const closing = new AbortController();
  let socket: TLSSocket | undefined;
  let session: GuardedSession | undefined;

  async function runSession(): Promise<void> {
    const config = await createSessionConfig(settings, sequences === null);
    closing.signal.throwIfAborted();
    socket = connectSocket(settings);
    await once(socket, 'secureConnect', { signal: closing.signal });
    socket.setTimeout(0).setNoDelay();
    const newSession = new GuardedSession(config, {
      sequences: sequences ?? openSequenceStore(null),
      listener,
      logger,
    });
    session = newSession;
    const transport = new MsgTransport(0, config, new TcpDuplex(socket));
    // `run` rejects with the first error and stops listening, so a second one would be thrown.
    for (const emitter of [newSession, transport.receiver, transport.transmitter]) {
      emitter.on('error', () => logger.debug('FIX error event'));
    }
    socket.once('close', () => newSession.requestStop('The connection closed'));
    await newSession.run(transport);
  }

  async function keepConnected(): Promise<void> {
    let delayMs = MIN_RECONNECT_DELAY_MS;
    while (!closing.signal.aborted) {
      const startTime = performance.now();
      // Only these two properties are logged, because a parser error carries the raw message.
      await runSession().catch(({ code, message }) =>
        logger.warn({ code, reason: message }, 'FIX connection ended'),
      );
      socket?.destroy();
      if (performance.now() - startTime > MAX_RECONNECT_DELAY_MS) {
        delayMs = MIN_RECONNECT_DELAY_MS;
      }
      await Promise.allSettled([delay(delayMs, null, { signal: closing.signal })]);
      delayMs = Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
    }
  }
  const completion = keepConnected();

  return {
    isSynchronized: () => session?.isSynchronized ?? false,
    send({ type, body }) {
      if (!session?.isSynchronized || closing.signal.aborted) {
        throw new Error(`FIX session ${settings.senderCompId} is not connected`);
      }
      return session.send(type, body);
    },
    async close() {
      closing.abort();
      session?.done();
      const timer = setTimeout(() => socket?.destroy(), LOGOUT_TIMEOUT_MS);
      await completion;
      clearTimeout(timer);
    },
  };
}

function connectSocket({ host, port, tls }: FixSessionSettings): TLSSocket {
  const servername = isIP(host) ? undefined : host;
  const socket = connect({ host, port, servername, ...tls, timeout: CONNECT_TIMEOUT_MS });
  return socket.once('timeout', () =>
    socket.destroy(new Error(`No TLS connection after ${CONNECT_TIMEOUT_MS} ms`)),
  );
}
