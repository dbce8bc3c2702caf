import { getWithdrawalRequestId } from '@phusa/core';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getBankLinksStream } from '../../api/bankLinks';
import { useLatestTransfers, useWithdrawalTerms } from '../../api/transfers';
import { useCallable } from '../../api/useCallable';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import PendingState from '../../components/common/PendingState';
import Screen from '../../components/common/Screen';
import TransferDetails from '../../components/transfers/TransferDetails';
import TransferHeader from '../../components/transfers/TransferHeader';
import VerificationGate from '../../components/transfers/VerificationGate';
import WithdrawalForm, {
  type WithdrawalDraft,
  type WithdrawalFields,
} from '../../components/transfers/WithdrawalForm';
import WithdrawalOtpSheet from '../../components/transfers/WithdrawalOtpSheet';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAccount } from '../../store/portfolio';
import { useUser } from '../../store/session';
import { useStream } from '../../store/useStream';

const HEADER = <TransferHeader screen="withdraw" />;

export default function WithdrawScreen(): ReactElement {
  return (
    <VerificationGate header={HEADER}>
      <WithdrawalSteps />
    </VerificationGate>
  );
}

function WithdrawalSteps(): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useRootNavigation();
  const confirmation = useCallable('confirmWithdrawal');
  const [draft, setDraft] = useState<WithdrawalDraft | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The stream also delivers a withdrawal whose confirmation timed out, and each later status.
  const withdrawal =
    useLatestTransfers('Withdraw').find(
      transfer => getWithdrawalRequestId(transfer) === draft?.request.id,
    ) ?? confirmation.data;

  function openOtpSheet(nextDraft: WithdrawalDraft): void {
    confirmation.reset();
    setDraft(nextDraft);
    setIsSheetOpen(true);
  }

  if (withdrawal) {
    return (
      <Screen header={HEADER} footer={<Button label={t('done')} onPress={navigation.goBack} />}>
        <Card>
          <TransferDetails transfer={withdrawal} />
        </Card>
      </Screen>
    );
  }
  return (
    <>
      <FormStep onOtpSent={openOtpSheet} />
      {draft && isSheetOpen ? (
        <WithdrawalOtpSheet
          draft={draft}
          confirmation={confirmation}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}

function FormStep({ onOtpSent }: { onOtpSent: (draft: WithdrawalDraft) => void }): ReactElement {
  const { t } = useTranslation('transfers');
  const navigation = useRootNavigation();
  const form = useForm<WithdrawalFields>({ defaultValues: { bankLinkId: '', amountText: '' } });
  const account = useAccount();
  const links = useStream(getBankLinksStream(useUser().id));
  const terms = useWithdrawalTerms();

  if (!account.data || !links.data || !terms.data) {
    const failedSource = [account, links].find(source => source.isError);
    return (
      <Screen header={HEADER}>
        <PendingState source={failedSource ?? terms} rowCount={2} rowHeight={140} />
      </Screen>
    );
  }
  if (links.data.length === 0) {
    return (
      <Screen header={HEADER}>
        <EmptyState
          icon={Landmark}
          title={t('withdraw.noLink.title')}
          hint={t('withdraw.noLink.hint')}
          action={{
            label: t('withdraw.noLink.action'),
            onPress: () => navigation.navigate('AddBankLink'),
          }}
        />
      </Screen>
    );
  }
  return (
    <WithdrawalForm
      header={HEADER}
      form={form}
      account={account.data}
      links={links.data}
      newBankLinkWaitHours={terms.data.newBankLinkWaitHours}
      onOtpSent={onOtpSent}
    />
  );
}
