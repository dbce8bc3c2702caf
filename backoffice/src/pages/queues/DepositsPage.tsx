import { MISSING_VALUE } from '@phusa/core';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueue } from '../../api/queues';
import Captioned from '../../components/common/Captioned';
import ListPage from '../../components/common/ListPage';
import Tag from '../../components/common/Tag';
import DialogButton from '../../components/dialog/DialogButton';
import Money from '../../components/values/Money';
import { formatDateTime } from '../../utils/vietnamTime';
import DepositActions from './DepositActions';
import RecordDepositDialog from './RecordDepositDialog';

export default function DepositsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListPage
      section="deposits"
      actions={
        <DialogButton icon={Plus} dialog={<RecordDepositDialog />}>
          {t('deposits.record')}
        </DialogButton>
      }
      list={useQueue('deposits')}
      getKey={deposit => deposit.id}
      columns={[
        {
          header: t('common.time'),
          render: ({ bankReference, postedAt, createdAt }) => (
            <Captioned caption={bankReference}>{formatDateTime(postedAt ?? createdAt)}</Captioned>
          ),
        },
        {
          header: t('deposits.sender'),
          render: ({ senderName, senderAccountNumber }) => (
            <Captioned caption={senderAccountNumber}>{senderName ?? MISSING_VALUE}</Captioned>
          ),
        },
        {
          header: t('deposits.memo'),
          render: ({ memo }) => <span className="wrap-anywhere">{memo}</span>,
        },
        {
          header: t('common.reason'),
          render: ({ reviewReason }) =>
            reviewReason ? <Tag tone="caution">{t(`deposits.reasons.${reviewReason}`)}</Tag> : null,
        },
        {
          header: t('common.amount'),
          isNumeric: true,
          render: ({ amountVnd }) => <Money amountVnd={amountVnd} />,
        },
      ]}
      renderActions={deposit => <DepositActions deposit={deposit} />}
    />
  );
}
