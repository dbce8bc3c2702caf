import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedList } from '../../api/paging';
import type { Messages } from '../../i18n/resources';
import Card from './Card';
import Page from './Page';
import PagedTable from './PagedTable';
import type { TableProps } from './Table';

type Props<Row> = Omit<TableProps<Row>, 'label'> & {
  /** Selects the title, the description and the empty state. */
  section: Exclude<keyof Messages['sections'], 'clients' | 'import' | 'risk' | 'settings'>;
  list: PagedList<Row>;
  actions?: ReactNode;
  filters?: ReactNode;
};

/** A page that is one paged table. */
export default function ListPage<Row>({
  section,
  actions,
  filters,
  ...tableProps
}: Props<Row>): ReactElement {
  const { t } = useTranslation();
  const title = t(`sections.${section}`);
  return (
    <Page title={title} description={t(`${section}.description`)} actions={actions}>
      {filters ? <div className="flex flex-wrap items-end gap-3">{filters}</div> : null}
      <Card>
        <PagedTable
          label={title}
          emptyTitle={t(`${section}.emptyTitle`)}
          emptyHint={t(`${section}.emptyHint`)}
          {...tableProps}
        />
      </Card>
    </Page>
  );
}
