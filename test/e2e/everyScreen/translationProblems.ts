import { getResources } from './appModules';

const UNRESOLVED_TEXT = /^[a-z]\w*([.:][a-z]\w*)+$|\{\{|\b(undefined|null|NaN)\b|\[object /i;

/** Returns `[key, message]` for each leaf of a message table. */
function listEntries(table) {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[key, value]] : listEntries(value),
  );
}

function listWords(text) {
  return (
    text
      .replace(/\{\{.*?\}\}/g, ' ')
      .toLowerCase()
      .match(/[\p{L}\d]{2,}/gu) ?? []
  );
}

function buildVocabulary(locale) {
  const words = listEntries(getResources(locale)).flatMap(([, message]) => listWords(message));
  return new Set(words.filter(word => !/\d/.test(word)));
}

const VOCABULARIES = { en: buildVocabulary('en'), vi: buildVocabulary('vi') };
const CAMEL_CASE_KEYS = new Set(
  listEntries(getResources('en')).flatMap(([key]) => (/[a-z][A-Z]/.test(key) ? key : [])),
);

/**
 * Finds message keys, unfilled placeholders and words that only the other language's messages use.
 * `contentTexts` are data that is shown as it was entered, such as names and headlines.
 */
export function findTranslationProblems({ texts, fields, labels }, locale, contentTexts = []) {
  const otherVocabulary = VOCABULARIES[locale === 'vi' ? 'en' : 'vi'];
  const isForeign = word => otherVocabulary.has(word) && !VOCABULARIES[locale].has(word);
  const longestFirst = [...contentTexts].sort((first, second) => second.length - first.length);
  const removeContent = text =>
    longestFirst.reduce((rest, content) => rest.replaceAll(content, ' '), text);

  return [...[...texts, ...fields].map(({ text }) => text), ...labels]
    .filter(
      text =>
        UNRESOLVED_TEXT.test(removeContent(text)) ||
        CAMEL_CASE_KEYS.has(text) ||
        listWords(removeContent(text)).some(isForeign),
    )
    .map(text => `untranslated: ${text}`);
}
