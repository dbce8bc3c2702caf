import 'reflect-metadata';
import {
  AsciiSessionMsgFactory,
  DefinitionFactory,
  type FixDefinitions,
  type IJsFixConfig,
  type ISessionDescription,
  JsFixConfig,
  MemorySessionStore,
  SessionContainer,
} from 'jspurefix';

export type FixSessionSettings = {
  host: string;
  port: number;
  senderCompId: string;
  targetCompId: string;
  username: string;
  password: string;
  heartbeatSeconds: number;
  /** PEM text. Without `ca` Node's root certificates are trusted. */
  tls: { ca?: string; cert?: string; key?: string };
};

/** No message is ever resent, so none is kept. */
class DiscardingSessionStore extends MemorySessionStore {
  override async put(): Promise<void> {}
}

let dictionary: Promise<FixDefinitions> | undefined;

/** Returns the jspurefix configuration for one connection. It has no logger, which would print every message. */
export async function createSessionConfig(
  settings: FixSessionSettings,
  resetsOnLogon: boolean,
): Promise<IJsFixConfig> {
  const description: ISessionDescription = {
    application: {
      name: settings.senderCompId,
      type: 'initiator',
      protocol: 'ascii',
      dictionary: 'qf44',
      resilient: false,
      reconnectSeconds: 0,
    },
    Name: settings.senderCompId,
    BeginString: 'FIX.4.4',
    SenderCompId: settings.senderCompId,
    TargetCompID: settings.targetCompId,
    SenderSubID: '',
    TargetSubID: '',
    Username: settings.username,
    Password: settings.password,
    HeartBtInt: settings.heartbeatSeconds,
    ResetSeqNumFlag: resetsOnLogon,
  };
  dictionary ??= new DefinitionFactory().getDefinitions('qf44');
  const messageFactory = new AsciiSessionMsgFactory(description);
  const config: IJsFixConfig = new JsFixConfig(messageFactory, await dictionary, description);
  config.sessionStoreFactory = { create: sessionId => new DiscardingSessionStore(sessionId) };
  const container = new SessionContainer();
  container.registerSession(config, container.newChild(description));
  return config;
}
