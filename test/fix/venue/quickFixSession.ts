import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { createServer } from 'node:tls';
import { HOST } from '../../../dev/stack/addresses';
import { decodeMessage, encodeMessage, splitMessages } from './messages';
import { ACCEPTOR_PATH } from './prepareVenue';

/** Debian's QuickFIX ships no dictionary. */
const DICTIONARY_PATH = createRequire(import.meta.url).resolve('jspurefix/data/FIX44.xml');

const VENUE_COMP_ID = 'VENUE';

/** Serves one QuickFIX session over mutual TLS on loopback, to one connection at a time. */
export async function startQuickFixSession({ clientCompId, certificate, onMessage }) {
  const acceptor = spawn(ACCEPTOR_PATH, [DICTIONARY_PATH, VENUE_COMP_ID, clientCompId], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const acceptorExit = once(acceptor, 'exit');
  function sendCommand(verb, payload = '') {
    if (!acceptor.stdin.writableEnded) {
      acceptor.stdin.write(`${verb} ${payload}\n`);
    }
  }

  let activeSocket = null;
  // Output follows QuickFIX's view, so that nothing meant for an old connection reaches a new one.
  const announcedSockets = [];
  let outputSocket = null;

  const eventHandlers = {
    connected: () => (outputSocket = announcedSockets.shift()),
    close: () => outputSocket.destroySoon(),
    application: text => onMessage(decodeMessage(text)),
    transmit(text) {
      const filteredText = session.filterOutgoing(text, decodeMessage(text));
      if (filteredText && outputSocket.writable) {
        outputSocket.write(filteredText);
      }
    },
  };
  createInterface(acceptor.stdout).on('line', line => {
    const [, verb, payload] = line.match(/^(\w+) (.*)$/);
    eventHandlers[verb](payload);
  });

  function acceptSocket(socket) {
    socket.on('error', () => socket.destroy());
    if (activeSocket) {
      socket.destroy();
      return;
    }
    activeSocket = socket.setNoDelay().setEncoding('latin1');
    announcedSockets.push(socket);
    sendCommand('connect');
    let unparsedText = '';
    socket.on('data', chunk => {
      const { messages, remainder } = splitMessages(unparsedText + chunk);
      unparsedText = remainder;
      messages
        .map(text => session.filterIncoming(text, decodeMessage(text)))
        .filter(Boolean)
        .forEach(text => sendCommand('receive', text));
    });
    socket.on('close', () => {
      activeSocket = null;
      sendCommand('disconnect');
    });
  }

  const tls = { ca: certificate, cert: certificate, key: certificate };
  const server = createServer({ ...tls, requestCert: true }, acceptSocket);
  await once(server.listen(0, HOST), 'listening');
  const tickTimer = setInterval(() => sendCommand('tick'), 250);

  const session = {
    clientSettings: {
      host: HOST,
      port: server.address().port,
      senderCompId: clientCompId,
      targetCompId: VENUE_COMP_ID,
      username: 'broker',
      password: 'password',
      heartbeatSeconds: 30,
      tls,
    },
    /** Replace these to inject wire faults. They return the text to pass on, or null to drop it. */
    filterIncoming: text => text,
    filterOutgoing: text => text,
    send: message => sendCommand('send', encodeMessage(message)),
    dropConnection: () => activeSocket?.destroy(),
    async stop() {
      clearInterval(tickTimer);
      session.dropConnection();
      server.close();
      acceptor.stdin.end();
      await acceptorExit;
    },
  };
  return session;
}

/** Returns a wire filter that applies `changeText` to the first message with all of `fields`. */
export function createOneShotFilter(fields, changeText = () => null) {
  let hasMatched = false;
  return (text, message) => {
    if (hasMatched || Object.entries(fields).some(([name, value]) => message[name] !== value)) {
      return text;
    }
    hasMatched = true;
    return changeText(text);
  };
}
