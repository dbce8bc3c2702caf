/**
 * Lower-cases `text`, strips Vietnamese diacritics and collapses whitespace.
 * "đ" is a letter of its own in Unicode, so decomposition does not remove it.
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd')
    .replace(/\s+/g, ' ')
    .trim();
}
