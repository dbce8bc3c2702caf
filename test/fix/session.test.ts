import { join } from 'node:path';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  buildMarketUpdate,
  buildOrder,
  connectRecordingListener,
  CONTRACT,
} from '../exchange/recordingListener';
import { setUpVenue } from './fixtures';
import { createCertificate } from './venue/prepareVenue';
import { createOneShotFilter } from './venue/quickFixSession';

const { symbol } = CONTRACT;
const MARKET_ORDER = buildOrder({ price: null });

let fixture, venue;

beforeEach(async () => {
  fixture = await setUpVenue();
  venue = fixture.venue;
  venue.exchange.setMarket(symbol, buildMarketUpdate(3740));
});

async function connectClient({ bookReport, ...overrides } = {}) {
  const client = fixture.createClient(overrides);
  const listener = connectRecordingListener(client, bookReport);
  await listener.waitForConnectionCount(1);
  await listener.waitForEvent('Book');
  return { client, listener };
}

async function tradeAndDisconnect(options) {
  const { client, listener } = await connectClient(options);
  client.sendOrder(MARKET_ORDER);
  await listener.waitForReport('Fill');
  await client.disconnect();
}

const listKinds = reports => reports.map(report => report.kind);

describe('a report counts as received once it is booked', () => {
  test('a restart delivers an unbooked fill again, before it reports the connection', async () => {
    await tradeAndDisconnect({
      bookReport: async ({ kind }) => kind === 'Fill' && new Promise(() => {}),
    });

    const { listener } = await connectClient();

    expect(listKinds(listener.reports)).toEqual(['Fill']);
  });

  test('a restart delivers no booked report', async () => {
    await tradeAndDisconnect();

    const { listener } = await connectClient();

    expect(listener.reports).toEqual([]);
  });

  test('a failed booking is retried', async () => {
    const bookReport = vi.fn().mockRejectedValueOnce(new Error('Database unavailable'));
    const { client, listener } = await connectClient({ bookReport });

    client.sendOrder(buildOrder());

    expect(listKinds(await listener.waitForReportCount(2))).toEqual(['Accepted', 'Accepted']);
  });
});

describe('sequence gaps', () => {
  test('a lost order is not resent, and the listener is told to recover', async () => {
    const { client, listener } = await connectClient();
    venue.orders.filterIncoming = createOneShotFilter({ MsgType: 'D' });

    client.sendOrder(MARKET_ORDER);
    client.sendOrder({ ...MARKET_ORDER, clientOrderId: 'b' });
    await listener.waitForConnectionCount(2);
    client.requestOrderStatus(MARKET_ORDER);
    client.requestOrderStatus({ ...MARKET_ORDER, clientOrderId: 'b' });

    expect(listKinds(await listener.waitForReportCount(2))).toEqual([
      'UnknownOrder',
      'UnknownOrder',
    ]);
  });

  test('reports after an inbound gap arrive in order and once', async () => {
    const { client, listener } = await connectClient();
    venue.orders.filterOutgoing = createOneShotFilter({ MsgType: '8' });

    client.sendOrder(MARKET_ORDER);
    await listener.waitForConnectionCount(2);

    expect(listKinds(listener.reports)).toEqual(['Accepted', 'Fill']);
  });

  test('a fill sent during a dropped connection arrives after reconnecting', async () => {
    const { client, listener } = await connectClient();
    client.sendOrder(buildOrder());
    await listener.waitForReport('Accepted');

    venue.orders.dropConnection();
    venue.exchange.setMarket(symbol, buildMarketUpdate(3700));
    await listener.waitForConnectionCount(2);

    expect(listKinds(listener.reports)).toEqual(['Accepted', 'Fill']);
  });

  test('a gap in market data gives a new snapshot and replays no trade', async () => {
    const { listener } = await connectClient();
    venue.marketData.filterOutgoing = createOneShotFilter({ MsgType: 'X' });

    venue.exchange.setMarket(symbol, buildMarketUpdate(3700));

    await expect.poll(() => listener.waitForEvent('Statistics')).toMatchObject({ last: 3700 });
    expect(listKinds(listener.events)).toContain('FeedLost');
    expect(listKinds(listener.events)).not.toContain('Trade');
  });

  test('a client that lost its sequence file logs on and receives every report', async () => {
    await tradeAndDisconnect();

    const sequencePath = join(fixture.stateDirectory, 'new-disk.json');
    const { listener } = await connectClient({ sequencePath });

    expect(listKinds(listener.reports)).toEqual(['Accepted', 'Fill']);
  });

  test('a client trades after the exchange restarts its sequence numbers', async () => {
    await tradeAndDisconnect();
    const { venue: restartedVenue } = await setUpVenue();

    const orderSession = restartedVenue.orders.clientSettings;
    const { client, listener } = await connectClient({ orderSession });
    client.sendOrder(buildOrder());

    expect(await listener.waitForReport('Accepted')).toMatchObject({ clientOrderId: 'a' });
  });
});

describe('rejects', () => {
  test.each([
    { method: 'sendOrder', request: {}, kind: 'Rejected' },
    { method: 'cancelOrder', request: { originalClientOrderId: 'z' }, kind: 'RequestRejected' },
  ])('a session Reject of $method becomes a $kind report', async ({ method, request, kind }) => {
    const { client, listener } = await connectClient();

    client[method](buildOrder({ ...request, side: undefined }));

    expect(await listener.waitForReport(kind)).toMatchObject({
      clientOrderId: 'a',
      reason: 'Required tag missing',
    });
  });

  test('a BusinessMessageReject becomes a Rejected report', async () => {
    const { client, listener } = await connectClient();
    venue.orderHandlers.D = ({ MsgSeqNum }) =>
      venue.orders.send({
        MsgType: 'j',
        RefSeqNum: MsgSeqNum,
        RefMsgType: 'D',
        BusinessRejectReason: 4,
        Text: 'Application not available',
      });

    client.sendOrder(buildOrder());

    expect(await listener.waitForReport('Rejected')).toMatchObject({
      clientOrderId: 'a',
      reason: 'Application not available',
    });
  });

  test.each([
    { change: { ExecType: 'H' }, problem: 'ExecType' },
    { change: { LastPx: 187.03 }, problem: 'LastPx' },
    { change: { Symbol: 'UNLISTED' }, problem: 'UNLISTED' },
  ])('a fill with $change is handed over as unreadable', async ({ change, problem }) => {
    const { client, listener } = await connectClient();
    venue.sendReport = report => venue.orders.send({ ...report, ...(report.LastQty && change) });

    client.sendOrder(MARKET_ORDER);

    await expect
      .poll(() => fixture.unreadableReports)
      .toMatchObject([{ ClOrdID: 'a', problem: expect.stringContaining(problem) }]);
    expect(listKinds(listener.reports)).toEqual(['Accepted']);
  });
});

describe('the wire', () => {
  test.each([
    { damage: 'a changed price', original: '31=187', replacement: '31=987' },
    { damage: 'a broken header', original: '8=FIX', replacement: '7=FIX' },
    { damage: 'a broken group', original: '32=1', replacement: '453=2' },
  ])(
    'a fill with $damage is discarded and its replay is booked',
    async ({ original, replacement }) => {
      const { client, listener } = await connectClient();
      venue.orders.filterOutgoing = createOneShotFilter({ ExecType: 'F' }, text =>
        text.replace(original, replacement),
      );

      client.sendOrder(MARKET_ORDER);
      await listener.waitForConnectionCount(2);

      expect(listener.reports.slice(1)).toMatchObject([{ execution: { price: 3740 } }]);
    },
  );

  test.each([{ accountId: 'user1\x0138=100' }, { symbol: 'TEST\x0154=2' }])(
    'a delimiter in %o is refused before anything is sent',
    async fields => {
      const { client, listener } = await connectClient();

      expect(() => client.requestOrderStatus(buildOrder(fields))).toThrow('printable ASCII');

      client.sendOrder(buildOrder());
      await listener.waitForReport('Accepted');
      expect(venue.receivedMessages).toHaveLength(1);
    },
  );

  test('an off-tick price makes the feed of its contract stale', async () => {
    const { listener } = await connectClient();
    const entry = { MDEntryType: '0', MDEntryPx: 187.03, MDEntrySize: 1 };

    venue.marketData.send({ MsgType: 'W', Symbol: symbol, NoMDEntries: [entry] });

    expect(await listener.waitForEvent('FeedLost')).toEqual({ kind: 'FeedLost', symbol });
  });

  test('a silent exchange is reported as disconnected', async () => {
    const orderSession = { ...venue.orders.clientSettings, heartbeatSeconds: 1 };
    const { listener } = await connectClient({ orderSession });

    venue.orders.filterOutgoing = () => null;

    await expect.poll(() => listener.connectionChanges.at(-1)).toBe(false);
  });

  test('an untrusted certificate is refused', async () => {
    const { clientSettings } = venue.orders;
    const tls = { ...clientSettings.tls, ca: createCertificate() };

    const listener = connectRecordingListener(
      fixture.createClient({ orderSession: { ...clientSettings, tls } }),
    );

    await expect.poll(fixture.readLog).toContain('SELF_SIGNED_CERT');
    expect(listener.connectionChanges).toEqual([]);
  });

  test('the log holds no password', async () => {
    await tradeAndDisconnect();

    expect(fixture.readLog()).toContain('FIX session state changed');
    expect(fixture.readLog()).not.toContain(venue.orders.clientSettings.password);
  });
});
