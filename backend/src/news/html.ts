import { marked } from 'marked';
import sanitizeHtml from 'sanitize-html';

/** Images are left out: loading one would tell its host who is reading. */
const SANITIZE_OPTIONS: sanitizeHtml.IOptions = {
  allowedTags:
    'p br h1 h2 h3 h4 ul ol li blockquote strong b em i code a table thead tbody tr th td'.split(
      ' ',
    ),
  allowedAttributes: { a: ['href'] },
  allowedSchemes: ['http', 'https'],
  allowProtocolRelative: false,
  transformTags: { div: 'p' },
  // A body has no base address, so a relative link would be dead. Its text stays.
  exclusiveFilter: ({ tag, attribs }) =>
    tag === 'a' && !/^https?:/.test(attribs.href) ? 'excludeTag' : false,
};

export function sanitizeBody(html: string): string {
  return sanitizeHtml(html, SANITIZE_OPTIONS).trim();
}

export function renderMarkdown(markdown: string): string {
  return sanitizeBody(marked.parse(markdown, { async: false, breaks: true }));
}
