import { getCalendar, getNews } from '@phusa/backend/news/collections';
import { getContracts } from '@phusa/backend/store/collections';
import { BANKS, formatHolderName } from '@phusa/core';
import { getContext } from '../../support/stack';

export const FULL_NAME = 'Nguyễn Hoàng Thị Phương Thảo';

/** Lists the texts that come from no message table: names, and what editors have published. */
export async function listContentTexts(locale) {
  const { db } = getContext();
  const [contracts, news, calendar] = await Promise.all([
    getContracts(db).get(),
    getNews(db).get(),
    getCalendar(db).get(),
  ]);
  return [
    FULL_NAME,
    formatHolderName(FULL_NAME),
    'Tiếng Việt',
    'English',
    ...BANKS.flatMap(bank => Object.values(bank)),
    ...contracts.docs.map(contract => contract.get(locale === 'vi' ? 'nameVi' : 'name')),
    ...news.docs.flatMap(item => [item.get('title'), item.get('authorRole')]),
    ...calendar.docs.flatMap(entry => [
      entry.get(locale === 'vi' ? 'titleVi' : 'title'),
      entry.get('publisher'),
    ]),
  ];
}
