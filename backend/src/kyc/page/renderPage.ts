import { createHash } from 'node:crypto';
import { KYC_PHOTO_KINDS, type Locale } from '@phusa/core';
import { PAGE_MESSAGES } from './messages';
import { PAGE_SCRIPT } from './script';
import { PAGE_STYLE } from './style';

/** Allows the page's own script and style, inline photos, and requests to its own origin. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src '${getSourceHash(PAGE_SCRIPT)}'`,
  `style-src '${getSourceHash(PAGE_STYLE)}'`,
  'img-src data:',
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** Returns the page's HTML. It is the same for every user and holds no personal data. */
export function renderPage(locale: Locale): string {
  const messages = PAGE_MESSAGES[locale];
  const photoButtons = KYC_PHOTO_KINDS.map(
    kind =>
      `<button type="button" aria-pressed="false"><img id="${kind}" alt="">${messages.photos[kind]}</button>`,
  );
  return `<!doctype html>
<html lang="${locale}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${messages.title}</title>
  <style>${PAGE_STYLE}</style>
</head>
<body>
  <header><h1>${messages.title}</h1><p>${messages.intro}</p></header>
  <p role="status">${messages.loading}</p>
  <form hidden autocomplete="off">
    <div class="photos">${photoButtons.join('')}</div>
    ${renderField('idNumber', messages.idNumber, messages.idNumberPlaceholder)}
    ${renderField('birthDate', messages.birthDate, 'dd/mm/yyyy')}
    <button type="submit">${messages.submit}</button>
  </form>
  <p id="pageProblem" role="alert"></p>
  <script id="messages" type="application/json">${JSON.stringify(messages)}</script>
  <script>${PAGE_SCRIPT}</script>
</body>
</html>`;
}

function renderField(id: string, label: string, placeholder: string): string {
  return `<div class="field">
      <label for="${id}">${label}</label>
      <input id="${id}" inputmode="numeric" maxlength="24" placeholder="${placeholder}" aria-describedby="${id}Problem">
      <p id="${id}Problem" role="alert"></p>
    </div>`;
}

function getSourceHash(source: string): string {
  return `sha256-${createHash('sha256').update(source).digest('base64')}`;
}
