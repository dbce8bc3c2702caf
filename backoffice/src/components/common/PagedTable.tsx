import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedList } from '../../api/paging';
import Button from './Button';
import EmptyState from './EmptyState';
import Loaded from './Loaded';
import Table, { type TableProps } from './Table';

type Props<Row> = TableProps<Row> & { list: PagedList<Row>; emptyTitle: string; emptyHint: string };

export default function PagedTable<Row>({
  list,
  emptyTitle,
  emptyHint,
  ...tableProps
}: Props<Row>): ReactElement {
  const { t } = useTranslation();
  const { pageNumber, showPrevious, showNext } = list;
  return (
    <>
      <Loaded source={list}>
        {rows =>
          rows.length > 0 ? (
            <Table rows={rows} {...tableProps} />
          ) : (
            <EmptyState title={emptyTitle} hint={emptyHint} />
          )
        }
      </Loaded>
      {showPrevious || showNext ? (
        <div className="flex items-center justify-end gap-2 border-t pt-3">
          <span className="mr-2 text-secondary">{t('common.page', { pageNumber })}</span>
          <Button
            icon={ChevronLeft}
            aria-label={t('common.previousPage')}
            disabled={!showPrevious}
            onClick={() => showPrevious?.()}
          />
          <Button
            icon={ChevronRight}
            aria-label={t('common.nextPage')}
            disabled={!showNext}
            onClick={() => showNext?.()}
          />
        </div>
      ) : null}
    </>
  );
}
