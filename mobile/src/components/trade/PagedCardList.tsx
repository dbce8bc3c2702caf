import type { ReactElement } from 'react';
import type { PagedQuery } from '../../api/usePagedQuery';
import PageFooter, { loadNextPage } from '../common/PageFooter';
import CardList, { type CardListProps } from './CardList';

type Props<Item> = Pick<CardListProps<Item>, 'renderItem' | 'empty' | 'header'> & {
  query: PagedQuery<Item>;
};

/** Loads the next page of `query` as the end of the list comes into view. */
export default function PagedCardList<Item extends { id: string }>({
  query,
  ...listProps
}: Props<Item>): ReactElement {
  return (
    <CardList
      source={query}
      items={query.data}
      getKey={item => item.id}
      footer={<PageFooter pages={query} />}
      onEndReached={() => loadNextPage(query)}
      {...listProps}
    />
  );
}
