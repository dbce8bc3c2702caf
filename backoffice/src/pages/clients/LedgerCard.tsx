import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientLedger } from '../../api/clients';
import Captioned from '../../components/common/Captioned';
import Card from '../../components/common/Card';
import PagedTable from '../../components/common/PagedTable';
import Money from '../../components/values/Money';
import { formatDateTime } from '../../utils/vietnamTime';

export default function LedgerCard({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('ledger.title')}>
      <PagedTable
        label={t('ledger.title')}
        list={useClientLedger(userId)}
        getKey={entry => entry.sequence}
        emptyTitle={t('ledger.emptyTitle')}
        emptyHint={t('ledger.emptyHint')}
        columns={[
          { header: t('common.time'), render: entry => formatDateTime(entry.createdAt) },
          {
            header: t('common.kind'),
            render: ({ kind, symbol, sourceId }) => (
              <Captioned
                caption={
                  <span className="wrap-anywhere">{sourceId.replace(`${userId}_`, '')}</span>
                }
              >
                {t(`ledger.kinds.${kind}`)} {symbol}
              </Captioned>
            ),
          },
          {
            header: t('common.amount'),
            isNumeric: true,
            render: entry => <Money amountVnd={entry.amountVnd} isSigned />,
          },
          {
            header: t('figures.balanceVnd'),
            isNumeric: true,
            render: entry => <Money amountVnd={entry.balanceVnd} />,
          },
        ]}
      />
    </Card>
  );
}
