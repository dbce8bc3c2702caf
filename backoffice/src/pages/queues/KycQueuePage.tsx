import { formatPhone } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useQueue } from '../../api/queues';
import { getButtonClasses } from '../../components/common/Button';
import ListPage from '../../components/common/ListPage';
import { formatDateTime } from '../../utils/vietnamTime';

export default function KycQueuePage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListPage
      section="kyc"
      list={useQueue('kyc')}
      getKey={user => user.id}
      columns={[
        {
          header: t('kyc.submitted'),
          render: user => formatDateTime(user.application.submittedAt),
        },
        { header: t('kyc.fullName'), render: user => <b>{user.fullName}</b> },
        { header: t('common.phone'), render: user => formatPhone(user.phone) },
        { header: t('kyc.email'), render: user => user.email },
      ]}
      renderActions={user => (
        <Link to={`/kyc/${user.id}`} className={getButtonClasses()}>
          {t('common.review')}
        </Link>
      )}
    />
  );
}
