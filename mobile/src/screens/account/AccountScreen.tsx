import { formatPhone } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AccountMenu from '../../components/account/AccountMenu';
import BalanceCard from '../../components/account/BalanceCard';
import DebtNotice from '../../components/account/DebtNotice';
import MarginCard from '../../components/account/MarginCard';
import QuickActions from '../../components/account/QuickActions';
import PendingState from '../../components/common/PendingState';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import InboxButton from '../../components/inbox/InboxButton';
import OnboardingCard from '../../components/onboarding/OnboardingCard';
import MarginCallBanner from '../../components/trade/MarginCallBanner';
import { useAccount } from '../../store/portfolio';
import { useUser } from '../../store/session';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation('common');
  const { fullName, phone } = useUser();
  const accountState = useAccount();
  const account = accountState.data;
  const subtitle = [fullName, formatPhone(phone)].filter(Boolean).join(' · ');

  return (
    <Screen
      hasPrices
      header={
        <ScreenHeader title={t('tabs.Account')} subtitle={subtitle} actions={<InboxButton />} />
      }
    >
      <MarginCallBanner />
      {account && account.balanceVnd < 0 ? <DebtNotice debtVnd={-account.balanceVnd} /> : null}
      <OnboardingCard />
      {account ? (
        <BalanceCard />
      ) : (
        <PendingState source={accountState} rowCount={1} rowHeight={182} />
      )}
      <QuickActions />
      {account ? <MarginCard balanceVnd={account.balanceVnd} /> : null}
      <AccountMenu />
    </Screen>
  );
}
