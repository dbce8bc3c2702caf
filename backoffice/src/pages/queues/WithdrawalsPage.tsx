import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueue } from '../../api/queues';
import Captioned from '../../components/common/Captioned';
import ListPage from '../../components/common/ListPage';
import Tag from '../../components/common/Tag';
import ClientLink from '../../components/values/ClientLink';
import Money from '../../components/values/Money';
import StaffPhone from '../../components/values/StaffPhone';
import { formatDateTime } from '../../utils/vietnamTime';
import MaskedAccount from './MaskedAccount';
import WithdrawalActions from './WithdrawalActions';

export default function WithdrawalsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListPage
      section="withdrawals"
      list={useQueue('withdrawals')}
      getKey={withdrawal => withdrawal.id}
      columns={[
        { header: t('common.time'), render: ({ createdAt }) => formatDateTime(createdAt) },
        { header: t('common.client'), render: ({ userId }) => <ClientLink userId={userId} /> },
        {
          header: t('bank.account'),
          render: ({ destination }) =>
            destination ? <MaskedAccount account={destination} /> : null,
        },
        {
          header: t('common.status'),
          render: ({ processorId }) =>
            processorId ? (
              <Captioned caption={<StaffPhone userId={processorId} />}>
                <Tag>{t('withdrawals.processing')}</Tag>
              </Captioned>
            ) : (
              <Tag tone="caution">{t('withdrawals.requested')}</Tag>
            ),
        },
        {
          header: t('common.amount'),
          isNumeric: true,
          render: ({ amountVnd }) => <Money amountVnd={amountVnd} />,
        },
      ]}
      renderActions={withdrawal => <WithdrawalActions withdrawal={withdrawal} />}
    />
  );
}
