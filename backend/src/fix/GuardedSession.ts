import 'reflect-metadata';
import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@phusa/core';
import { AsciiSession, type IJsFixConfig, MsgType, type MsgView } from 'jspurefix';
import type { Logger } from 'pino';
import { assertPrintable, type MessageBody } from './fields';
import type { SequenceStore } from './sequenceStore';

export type SessionListener = {
  /** True once neither side has a message outstanding. A gap in either direction makes it false. */
  onSynchronizationChange: (isSynchronized: boolean) => void;
  /** Application messages and Rejects, in order and once each. `view` is valid only during the call. */
  onMessage: (type: string, view: MsgView, sequenceNumber: number) => void;
};

export type GuardedSessionOptions = {
  sequences: SequenceStore;
  listener: SessionListener;
  logger: Logger;
};

const SYNCHRONIZATION_TIMEOUT_MS = 30 * SECOND_MS;

/** The Logout text that the FIX session protocol recommends for this case. */
const SEQUENCE_TOO_LOW = /MsgSeqNum too low, expecting (\d+)/;

/** One connection's jspurefix session, with the guards that docs/fix.md explains. */
export class GuardedSession extends AsciiSession {
  isSynchronized = false;
  private readonly options: GuardedSessionOptions;
  private probeId: string | null = null;
  private resendRequestedFrom: number | null = null;
  private synchronizationTimer: NodeJS.Timeout | undefined;

  constructor(config: IJsFixConfig, options: GuardedSessionOptions) {
    super(config);
    this.options = options;
    this.startSynchronizationTimer();
  }

  /** Returns the message's sequence number. */
  override send(type: string, body: MessageBody): number {
    assertPrintable(body);
    const MsgSeqNum = this.options.sequences.takeOutbound();
    super.send(type, { ...body, StandardHeader: { MsgSeqNum } });
    return MsgSeqNum;
  }

  /** Passes on only the next message in sequence, because jspurefix delivers across a gap. */
  protected override onMsg(type: string, view: MsgView): void {
    if (Number(view.getString('CheckSum')) !== view.checksum()) {
      this.terminate(new Error(`A message of type ${type} has an invalid CheckSum`));
      return;
    }
    const { sequences, logger } = this.options;
    const sequenceNumber = Number(view.getString('MsgSeqNum'));
    if (type === MsgType.Logon && sequenceNumber < sequences.nextInbound) {
      logger.warn({ sequenceNumber }, 'The exchange restarted its sequence numbers');
      sequences.nextInbound = 1;
    }
    const isReset = type === MsgType.SequenceReset && view.getString('GapFillFlag') !== 'Y';

    if (sequenceNumber === sequences.nextInbound || isReset) {
      this.dispatchMessage(type, view, sequenceNumber);
      const nextInbound = Number(view.getString('NewSeqNo') ?? sequenceNumber + 1);
      sequences.nextInbound = Math.max(nextInbound, sequences.nextInbound);
    } else if (type === MsgType.Logout) {
      this.peerLogout(view);
    } else if (sequenceNumber > sequences.nextInbound) {
      if (type === MsgType.Logon || type === MsgType.ResendRequest) {
        this.dispatchMessage(type, view, sequenceNumber);
      }
      this.requestResend(sequenceNumber);
    } else if (view.getString('PossDupFlag') !== 'Y') {
      this.terminate(new Error(`MsgSeqNum ${sequenceNumber} is below ${sequences.nextInbound}`));
    }
  }

  /** Answers with a gap fill, because a resent order would trade late. The listener then asks for status. */
  protected override onResendRequest(view: MsgView): void {
    const MsgSeqNum = Number(view.getString('BeginSeqNo'));
    super.send(MsgType.SequenceReset, {
      StandardHeader: { MsgSeqNum, PossDupFlag: true, SendingTime: new Date() },
      GapFillFlag: true,
      NewSeqNo: this.options.sequences.nextOutbound,
    });
    this.recoverFromGap();
  }

  protected override onSessionMsg(type: string, view: MsgView): void {
    if (type === MsgType.Reject) {
      this.onApplicationMsg(type, view);
      return;
    }
    super.onSessionMsg(type, view);
    if (
      type === MsgType.Heartbeat &&
      this.probeId &&
      view.getString('TestReqID') === this.probeId
    ) {
      clearTimeout(this.synchronizationTimer);
      this.setSynchronized(true);
    }
  }

  protected override onApplicationMsg(type: string, view: MsgView): void {
    this.options.listener.onMessage(type, view, Number(view.getString('MsgSeqNum')));
  }

  /** jspurefix would end the session over a report that arrives while a TestRequest is unanswered. */
  protected override validStateApplicationMsg(): boolean {
    return !this.okForLogon();
  }

  protected override peerLogout(view: MsgView): void {
    const { sequences, logger } = this.options;
    const text = view.getString('Text') ?? '';
    const expectedOutbound = SEQUENCE_TOO_LOW.exec(text)?.[1];
    if (expectedOutbound || this.okForLogon()) {
      this.terminate(new Error(`The exchange refused the session: ${text}`));
      sequences.nextOutbound = Math.max(sequences.nextOutbound, Number(expectedOutbound ?? 0));
    } else {
      logger.info({ text }, 'The exchange logged out');
      super.peerLogout(view);
    }
  }

  protected override onLogon(): boolean {
    return true;
  }

  protected override onReady(): void {
    this.sendProbe();
  }

  protected override onStopped(): void {
    clearTimeout(this.synchronizationTimer);
    this.setSynchronized(false);
  }

  // Messages hold the password and clients' orders, so they are not logged.
  protected override onDecoded(): void {}
  protected override onEncoded(): void {}

  /** Aligns jspurefix's own counter first, so that its gap handling never runs. */
  private dispatchMessage(type: string, view: MsgView, sequenceNumber: number): void {
    this.sessionState.lastPeerMsgSeqNum = sequenceNumber - 1;
    super.onMsg(type, view);
  }

  /** The request is open-ended, so it also covers the messages discarded until the replay begins. */
  private requestResend(receivedNumber: number): void {
    const { nextInbound } = this.options.sequences;
    if (this.resendRequestedFrom !== nextInbound) {
      this.resendRequestedFrom = nextInbound;
      this.sendResendRequest(nextInbound - 1, receivedNumber);
      this.recoverFromGap();
    }
  }

  private recoverFromGap(): void {
    if (this.config.description.ResetSeqNumFlag) {
      this.terminate(new Error('Sequence gap in a session that is never replayed'));
      return;
    }
    this.setSynchronized(false);
    this.startSynchronizationTimer();
    this.sendProbe();
  }

  /** The Heartbeat that answers a TestRequest follows everything that the exchange had to send. */
  private sendProbe(): void {
    this.probeId = randomUUID();
    this.send(MsgType.TestRequest, { TestReqID: this.probeId });
  }

  private startSynchronizationTimer(): void {
    clearTimeout(this.synchronizationTimer);
    this.synchronizationTimer = setTimeout(
      () => this.terminate(new Error(`Not synchronized after ${SYNCHRONIZATION_TIMEOUT_MS} ms`)),
      SYNCHRONIZATION_TIMEOUT_MS,
    );
  }

  private setSynchronized(isSynchronized: boolean): void {
    if (this.isSynchronized !== isSynchronized) {
      this.isSynchronized = isSynchronized;
      this.options.logger.info({ isSynchronized }, 'FIX session state changed');
      this.options.listener.onSynchronizationChange(isSynchronized);
    }
  }
}
