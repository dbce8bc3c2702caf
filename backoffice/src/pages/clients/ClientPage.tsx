import { formatPhone } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/common/Page';
import UserLoader from '../../components/common/UserLoader';
import KycTag from '../../components/values/KycTag';
import AccountCard from './AccountCard';
import LedgerCard from './LedgerCard';
import OrdersCard from './OrdersCard';

export default function ClientPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <UserLoader>
      {user => (
        <Page
          title={user.fullName || t('common.client')}
          description={[formatPhone(user.phone), user.email].filter(Boolean).join(' · ')}
        >
          <AccountCard userId={user.id} statusTag={<KycTag user={user} />} />
          <OrdersCard userId={user.id} />
          <LedgerCard userId={user.id} />
        </Page>
      )}
    </UserLoader>
  );
}
