import type { EpochMs } from '@phusa/core';
import { decodeHTMLStrict, escapeUTF8 } from 'entities';
import { parseFeed } from 'feedsmith';
import sanitizeHtml from 'sanitize-html';
import { sanitizeBody } from './html';

export type FeedEntry = {
  /** Stable across revisions of the entry, and unique within its feed. */
  key: string;
  title: string;
  body: string;
  url: string | null;
  publishedAt: EpochMs | null;
};

type RawEntry = { id?: string; title?: string; html?: string; link?: string; date?: string };
type AtomText = { value?: string; type?: string };

const MAX_TITLE_LENGTH = 300;
const MAX_HTML_LENGTH = 50_000;

/** Reads an RSS 1.0, RSS 2.0 or Atom document. An entry without a title is skipped. */
export function parseFeedEntries(xml: string, feedUrl: string): FeedEntry[] {
  return readRawEntries(xml).flatMap(({ id, title, html = '', link, date = '' }) => {
    // Entities inside CDATA reach here undecoded.
    const plainTitle = decodeHTMLStrict(title ?? '')
      .replace(/\s+/g, ' ')
      .trim();
    if (!plainTitle) {
      return [];
    }
    return {
      key: id ?? `${link ?? plainTitle} ${date}`,
      title: plainTitle.slice(0, MAX_TITLE_LENGTH),
      body: sanitizeBody(html.slice(0, MAX_HTML_LENGTH)),
      url: resolveWebUrl(link, feedUrl),
      publishedAt: Date.parse(date) || null,
    };
  });
}

function readRawEntries(xml: string): RawEntry[] {
  const { format, feed } = parseFeed(xml);
  switch (format) {
    case 'rss':
      return (feed.items ?? []).map(item => ({
        id: item.guid?.value,
        title: item.title,
        html: item.content?.encoded ?? item.description,
        link: item.link,
        date: item.pubDate ?? item.dc?.dates?.[0],
      }));
    case 'rdf':
      return (feed.items ?? []).map(item => ({
        id: item.rdf?.about,
        title: item.title,
        html: item.content?.encoded ?? item.description,
        link: item.link,
        date: item.dc?.dates?.[0],
      }));
    case 'atom':
      return (feed.entries ?? []).map(entry => ({
        id: entry.id,
        title: sanitizeHtml(convertAtomTextToHtml(entry.title), { allowedTags: [] }),
        html: convertAtomTextToHtml(entry.content?.value ? entry.content : entry.summary),
        link: entry.links?.find(link => (link.rel ?? 'alternate') === 'alternate')?.href,
        date: entry.published ?? entry.updated,
      }));
    default:
      throw new Error(`Expected an RSS or Atom feed, got format "${format}"`);
  }
}

function convertAtomTextToHtml({ value = '', type = 'text' }: AtomText = {}): string {
  return type === 'text' ? escapeUTF8(value) : value;
}

function resolveWebUrl(link: string | undefined, feedUrl: string): string | null {
  const url = link ? URL.parse(link, feedUrl) : null;
  return url && ['http:', 'https:'].includes(url.protocol) ? url.href : null;
}
