import {
  EXCHANGE_RATES_PATH,
  type ExchangeRate,
  formatNumber,
  getPriceDecimals,
} from '@phusa/core';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument } from '../../api/listeners';
import { mapLoadable } from '../../api/loadable';
import { useLocalPages } from '../../api/paging';
import Card from '../../components/common/Card';
import PagedTable from '../../components/common/PagedTable';
import DialogButton from '../../components/dialog/DialogButton';
import { useLocale } from '../../i18n';
import { formatDate } from '../../utils/vietnamTime';
import RateDialog from './RateDialog';

export default function RatesCard(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const rows = mapLoadable(useDocument<Record<string, ExchangeRate>>(EXCHANGE_RATES_PATH), rates =>
    Object.entries(rates ?? {})
      .map(([currency, rate]) => ({ currency, rate }))
      .sort((first, second) => first.currency.localeCompare(second.currency)),
  );
  return (
    <Card
      title={t('rates.title')}
      description={t('rates.description')}
      actions={
        <DialogButton icon={Plus} dialog={<RateDialog currency="" rate={null} />}>
          {t('rates.add')}
        </DialogButton>
      }
    >
      <PagedTable
        label={t('rates.title')}
        list={useLocalPages(rows)}
        getKey={row => row.currency}
        emptyTitle={t('rates.emptyTitle')}
        emptyHint={t('rates.emptyHint')}
        columns={[
          { header: t('columns.currency.label'), render: row => <b>{row.currency}</b> },
          { header: t('rates.date'), render: ({ rate }) => formatDate(rate.date) },
          {
            header: t('rates.vndPerUnit'),
            isNumeric: true,
            render: ({ rate: { vndPerUnit } }) =>
              formatNumber(vndPerUnit, locale, { decimals: getPriceDecimals(vndPerUnit) }),
          },
        ]}
        renderActions={row => (
          <DialogButton dialog={<RateDialog {...row} />}>{t('rates.update')}</DialogButton>
        )}
      />
    </Card>
  );
}
