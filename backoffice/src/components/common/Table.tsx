import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export type TableColumn<Row> = {
  header: string;
  render: (row: Row) => ReactNode;
  isNumeric?: boolean;
};

export type TableProps<Row> = {
  label: string;
  columns: TableColumn<Row>[];
  getKey: (row: Row, index: number) => string | number;
  renderActions?: (row: Row) => ReactNode;
};

const CELL_CLASSES = 'px-3 py-2.5 first:pl-0 last:pr-0';

export default function Table<Row>({
  label,
  columns,
  rows,
  getKey,
  renderActions,
}: TableProps<Row> & { rows: Row[] }): ReactElement {
  const { t } = useTranslation();
  return (
    // Focusable so that the keyboard can scroll a table that is wider than the window.
    <div className="relative -mx-1 overflow-x-auto px-1 first:-mt-2 last:-mb-2" tabIndex={0}>
      <table aria-label={label} className="w-full min-w-2xl">
        <thead className="text-xs text-secondary">
          <tr>
            {columns.map(column => (
              <th
                key={column.header}
                scope="col"
                className={`font-normal ${getCellClasses(column)}`}
              >
                {column.header}
              </th>
            ))}
            {renderActions ? (
              <th scope="col">
                <span className="sr-only">{t('common.actions')}</span>
              </th>
            ) : null}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={getKey(row, index)} className="border-t">
              {columns.map(column => (
                <td key={column.header} className={getCellClasses(column)}>
                  {column.render(row)}
                </td>
              ))}
              {renderActions ? (
                <td className={CELL_CLASSES}>
                  <div className="flex justify-end gap-2">{renderActions(row)}</div>
                </td>
              ) : null}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

function getCellClasses({ isNumeric }: { isNumeric?: boolean }): string {
  return `${CELL_CLASSES} ${isNumeric ? 'text-right whitespace-nowrap' : 'max-w-md text-left wrap-break-word'}`;
}
