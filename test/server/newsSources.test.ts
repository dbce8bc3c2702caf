import { once } from 'node:events';
import { createServer } from 'node:http';
import { getMacro, getNews, getNewsSources } from '@phusa/backend/news/collections';
import { ingestAllSources } from '@phusa/backend/news/ingestSources';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { getLocalUrl, HOST } from '../../dev/stack/addresses';
import { createIsolatedContext } from '../support/stack';
import { createIsolatedStaff } from '../support/staff';

const FEED = { kind: 'Feed', category: 'Macro', productCodes: [] };
const SERIES = { kind: 'Series', nameVi: 'Mẫu', unit: '%', frequency: 'Daily', transform: 'Level' };

let context;
let server;
let responders;

beforeEach(async () => {
  context = createIsolatedContext();
  responders = {};
  server = createServer((request, response) => responders[request.url.slice(1)](response));
  await once(server.listen(0, HOST), 'listening');
});
afterEach(() => server.close().closeAllConnections());

function servePath(path, respond) {
  responders[path] = respond;
  return `${getLocalUrl(server.address().port)}/${path}`;
}

async function serveSource(id, settings, respond) {
  const url = servePath(id, respond);
  await getNewsSources(context.db)
    .doc(id)
    .set({ ...settings, id, name: id, url, firstUrl: url, lastRun: null });
}

async function ingestText(settings, text) {
  await serveSource('source', settings, response => response.end(text));
  await ingestAllSources(context);
}

function buildRss(titlesByGuid) {
  const items = Object.entries(titlesByGuid).map(
    ([guid, title]) => `<item><guid>${guid}</guid><title>${title}</title></item>`,
  );
  return `\ufeff<rss version="2.0"><channel><title>Feed</title>${items.join('')}</channel></rss>`;
}

async function readNews() {
  return (await getNews(context.db).orderBy('title').get()).docs.map(item => item.data());
}

async function readSource(id) {
  return (await getNewsSources(context.db).doc(id).get()).data();
}

async function readLastRun(id) {
  return (await readSource(id)).lastRun;
}

async function readPoints() {
  return (await getMacro(context.db).doc('source').get()).get('points');
}

describe('a feed', () => {
  test('read twice stores each item once', async () => {
    await ingestText(FEED, buildRss({ a: 'First', b: 'Second' }));
    const itemsAfterFirstRun = await readNews();

    await ingestAllSources(context);

    expect(await readNews()).toEqual(itemsAfterFirstRun);
    expect(await readLastRun('source')).toMatchObject({
      itemCount: 2,
      changedCount: 0,
      error: null,
    });
  });

  test('replaces a revised item', async () => {
    await ingestText(FEED, buildRss({ a: 'First' }));

    await ingestText(FEED, buildRss({ a: 'Corrected' }));

    expect(await readNews()).toMatchObject([{ title: 'Corrected' }]);
  });

  test('does not republish a withdrawn item', async () => {
    await ingestText(FEED, buildRss({ a: 'First' }));
    const [item] = await readNews();
    await getNews(context.db).doc(item.id).update({ status: 'Withdrawn' });

    await ingestText(FEED, buildRss({ a: 'Corrected' }));

    expect(await readNews()).toMatchObject([{ status: 'Withdrawn' }]);
  });
});

describe('a feed that an analyst saved', () => {
  const respondWithFeed = response => response.end(buildRss({ a: 'First' }));
  let analyst;
  let source;

  function editSource(overrides) {
    return analyst.call('saveNewsSource', { ...source, expected: source, ...overrides });
  }

  beforeEach(async () => {
    analyst = await createIsolatedStaff(['analyst'], context);
    const url = servePath('feed', respondWithFeed);
    await analyst.call('saveNewsSource', { ...FEED, id: 'source', name: 'Feed', url });
    source = await readSource('source');
  });

  test('refuses a stale edit', async () => {
    await editSource({ name: 'First edit' });

    await expect(editSource({ name: 'Second edit' })).rejects.toMatchObject({ code: 'StaleEdit' });
  });

  test('takes an edit that started before a scheduled read', async () => {
    await ingestAllSources(context);

    await editSource({ name: 'Edited' });

    expect((await readSource('source')).name).toBe('Edited');
  });

  test('cannot be added twice', async () => {
    await expect(analyst.call('saveNewsSource', { ...source, id: 'copy' })).rejects.toMatchObject({
      code: 'AlreadyExists',
    });
  });

  test('repeats no item when it moves to another address', async () => {
    const lastRun = await editSource({ url: servePath('moved', respondWithFeed) });

    expect(lastRun).toMatchObject({ itemCount: 1, changedCount: 0 });
  });

  test('repeats no item when it is deleted and added again', async () => {
    await analyst.call('deleteNewsSource', { id: source.id });

    const lastRun = await analyst.call('saveNewsSource', { ...source, id: 'copy' });

    expect(lastRun).toMatchObject({ itemCount: 1, changedCount: 0 });
  });
});

describe('a series', () => {
  test('stores no point for a missing value', async () => {
    await ingestText(SERIES, 'DATE,X\n2027-01-04,0\n2027-01-05,.\n2027-01-06,\n');

    expect(await readPoints()).toEqual([{ date: '2027-01-04', value: 0 }]);
  });

  test('replaces a revised value and keeps older points', async () => {
    await ingestText(SERIES, 'DATE,X\n2027-01-04,4.1\n2027-01-05,4.2');

    await ingestText(SERIES, 'DATE,X\n2027-01-05,4.3');

    expect(await readPoints()).toEqual([
      { date: '2027-01-04', value: 4.1 },
      { date: '2027-01-05', value: 4.3 },
    ]);
  });

  test('keeps its points when the file turns unreadable', async () => {
    await ingestText(SERIES, 'DATE,X\n2027-01-04,4.1');

    await ingestText(SERIES, '<html>Maintenance</html>');

    expect(await readPoints()).toEqual([{ date: '2027-01-04', value: 4.1 }]);
  });
});

test('a slow, huge, missing or broken source records its error and stops no other', async () => {
  await serveSource('broken', FEED, response => response.end('not a feed'));
  await serveSource('huge', FEED, response => response.end('x'.repeat(20_000)));
  await serveSource('missing', FEED, response => response.writeHead(404).end());
  await serveSource('slow', FEED, response => response.write('<rss'));
  await serveSource('working', FEED, response => response.end(buildRss({ a: 'First' })));

  await ingestAllSources(context, { timeoutMs: 3000, maxBytes: 10_000 });

  expect((await readLastRun('broken')).error).toMatch(/feed format/);
  expect((await readLastRun('huge')).error).toMatch(/10000 bytes/);
  expect((await readLastRun('missing')).error).toMatch(/HTTP 404/);
  expect((await readLastRun('slow')).error).toMatch(/timeout/);
  expect(await readNews()).toMatchObject([{ title: 'First' }]);
});

test('a network failure is recorded with its cause', async () => {
  await serveSource('source', FEED, response => response.socket.end());

  await ingestAllSources(context);

  expect((await readLastRun('source')).error).toMatch(/^fetch failed: .+/);
});
