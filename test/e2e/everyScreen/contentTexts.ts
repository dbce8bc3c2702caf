import { getCalendar, getNews } from '@phusa/backend/news/collections';
import { BANKS } from '@phusa/core';
import { getContext } from '../../support/stack';

export const FULL_NAME = 'Nguyễn Hoàng Thị Phương Thảo';

/** Lists the texts that are the same in both languages: names, and what editors have published. */
export async function listContentTexts() {
  const { db } = getContext();
  const [news, calendar] = await Promise.all([getNews(db).get(), getCalendar(db).get()]);
  return [
    FULL_NAME,
    'Tiếng Việt',
    'English',
    ...BANKS.flatMap(bank => Object.values(bank)),
    ...news.docs.flatMap(item => [item.get('title'), item.get('authorRole')]),
    ...calendar.docs.map(entry => entry.get('publisher')),
  ];
}
