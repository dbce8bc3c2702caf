import { expect, test } from 'vitest';
import { renderMarkdown } from '../src/news/html';
import { parseFeedEntries } from '../src/news/parseFeedEntries';

const FEED_URL = 'https://example.com/feed';

function parseRssItem(itemXml) {
  return parseFeedEntries(
    `<rss version="2.0"><channel><title>Feed</title><item>${itemXml}</item></channel></rss>`,
    FEED_URL,
  )[0];
}

function parseAtomEntry(entryXml) {
  return parseFeedEntries(
    `<feed xmlns="http://www.w3.org/2005/Atom"><entry><id>a</id>${entryXml}</entry></feed>`,
    FEED_URL,
  )[0];
}

test('reads an RSS 2.0 item', () => {
  const entry = parseRssItem(`<title>Rates &amp; crops</title><guid>a</guid><link>/a</link>
    <description><![CDATA[<p>Text</p>]]></description><pubDate>Wed, 06 Jan 2027 13:00:00 EST</pubDate>`);

  expect(entry).toEqual({
    key: 'a',
    title: 'Rates & crops',
    body: '<p>Text</p>',
    url: 'https://example.com/a',
    publishedAt: Date.UTC(2027, 0, 6, 18),
  });
});

test('reads the dc:date of an RSS 1.0 item', () => {
  const xml = `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
    <channel><title>Feed</title></channel>
    <item rdf:about="a"><title>Title</title><dc:date>2027-01-06T10:00:00+07:00</dc:date></item></rdf:RDF>`;

  expect(parseFeedEntries(xml, FEED_URL)).toMatchObject([
    { key: 'a', publishedAt: Date.UTC(2027, 0, 6, 3) },
  ]);
});

test('takes the alternate link of an Atom entry', () => {
  const entry = parseAtomEntry(
    '<title>Title</title><link rel="edit" href="/edit"/><link href="/read"/>',
  );

  expect(entry.url).toBe('https://example.com/read');
});

test.each([
  ['<title type="html">&lt;b&gt;Corn&lt;/b&gt; &amp;amp; soy</title>', 'Corn & soy'],
  ['<title>Stocks &lt;forecast</title>', 'Stocks <forecast'],
])('the Atom title %s is plain text', (titleXml, expected) => {
  expect(parseAtomEntry(titleXml).title).toBe(expected);
});

test('decodes an entity inside a CDATA title', () => {
  expect(parseRssItem('<title><![CDATA[The Board&#39;s view]]></title>').title).toBe(
    "The Board's view",
  );
});

test('an unreadable date is unknown', () => {
  expect(parseRssItem('<title>Title</title><pubDate>soon</pubDate>').publishedAt).toBeNull();
});

test('drops a link that is not a web address', () => {
  expect(parseRssItem('<title>Title</title><link>file:///etc/hosts</link>').url).toBeNull();
});

test('removes scripts, handlers, frames and images from a body', () => {
  const html =
    '<p onclick="run()">Text</p><script>run()</script><iframe src="/a"></iframe><img src="/a"><a href="data:,a">Link</a>';

  expect(
    parseRssItem(`<title>Title</title><description><![CDATA[${html}]]></description>`).body,
  ).toBe('<p>Text</p>Link');
});

test('sanitises HTML inside Markdown', () => {
  expect(renderMarkdown('**Bold**<script>run()</script>')).toBe('<p><strong>Bold</strong></p>');
});

test('rejects a page that is not a feed', () => {
  expect(() => parseFeedEntries('<html><body>Moved</body></html>', FEED_URL)).toThrow(
    /feed format/,
  );
});
