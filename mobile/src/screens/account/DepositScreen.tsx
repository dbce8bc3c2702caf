import { formatHolderName, Refusal, type Vnd } from '@phusa/core';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDepositInfo } from '../../api/transfers';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import PendingState from '../../components/common/PendingState';
import Screen from '../../components/common/Screen';
import BankDetailsCard from '../../components/transfers/BankDetailsCard';
import DepositQrCard from '../../components/transfers/DepositQrCard';
import DepositStatus from '../../components/transfers/DepositStatus';
import TransferHeader from '../../components/transfers/TransferHeader';
import VerificationGate from '../../components/transfers/VerificationGate';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { RootScreenProps } from '../../navigation/types';
import { useAccount } from '../../store/portfolio';
import { useUser } from '../../store/session';

const HEADER = <TransferHeader screen="deposit" />;

export default function DepositScreen({ route }: RootScreenProps<'Deposit'>): ReactElement {
  return (
    <VerificationGate header={HEADER}>
      <DepositInstructions initialAmountVnd={route.params?.amountVnd} />
    </VerificationGate>
  );
}

function DepositInstructions({ initialAmountVnd }: { initialAmountVnd?: Vnd }): ReactElement {
  const { t } = useTranslation(['transfers', 'common']);
  const getErrorMessage = useErrorMessage();
  const holderName = formatHolderName(useUser().fullName);
  const account = useAccount().data;
  const depositInfo = useDepositInfo();

  if (!depositInfo.data) {
    return (
      <Screen header={HEADER}>
        {depositInfo.error instanceof Refusal ? (
          <EmptyState
            icon={Landmark}
            title={t('deposit.unavailable')}
            hint={getErrorMessage(depositInfo.error)}
            action={{ label: t('common:retry'), onPress: depositInfo.refetch }}
          />
        ) : (
          <PendingState source={depositInfo} rowCount={2} rowHeight={280} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={HEADER}
      footer={account ? <DepositStatus initialLedgerTime={account.ledgerPostedAt} /> : null}
    >
      <DepositQrCard depositInfo={depositInfo.data} initialAmountVnd={initialAmountVnd} />
      <Notice title={t('deposit.ruleTitle')} message={t('deposit.rule', { holderName })} />
      <BankDetailsCard depositInfo={depositInfo.data} />
    </Screen>
  );
}
