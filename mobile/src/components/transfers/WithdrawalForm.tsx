import {
  type Account,
  type BankLink,
  findBankLinkRefusal,
  findWithdrawalRefusal,
  getWithdrawableVnd,
  parseVndAmount,
  type Refusal,
  valueAccount,
  type WithdrawalRequest,
} from '@phusa/core';
import type { ReactElement, ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/client';
import { useCallable } from '../../api/useCallable';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline } from '../../store/network';
import { useAccountMarket } from '../../store/portfolio';
import { useCurrentMinute } from '../../store/useCurrentMinute';
import Button from '../common/Button';
import Card from '../common/Card';
import ErrorNotice from '../common/ErrorNotice';
import Screen from '../common/Screen';
import AmountField from './AmountField';
import DestinationCard from './DestinationCard';
import WithdrawalPreview from './WithdrawalPreview';

export type WithdrawalFields = { bankLinkId: string; amountText: string };

/** A withdrawal whose code has been sent. */
export type WithdrawalDraft = { request: WithdrawalRequest; link: BankLink };

type Props = {
  header: ReactNode;
  /** Owned by the screen, so typed values survive a reload of the links. */
  form: UseFormReturn<WithdrawalFields>;
  account: Account;
  /** At least one. */
  links: BankLink[];
  newBankLinkWaitHours: number;
  onOtpSent: (draft: WithdrawalDraft) => void;
};

export default function WithdrawalForm({
  header,
  form: { control },
  account,
  links,
  newBankLinkWaitHours,
  onOtpSent,
}: Props): ReactElement {
  const { t } = useTranslation(['transfers', 'common']);
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { createId } = useApiClient();
  const otpRequest = useCallable('requestWithdrawalOtp');
  const isOnline = useIsOnline();
  const now = useCurrentMinute();
  const market = useAccountMarket();
  const { field: linkField } = useController({ control, name: 'bankLinkId' });
  const { field: amountField } = useController({ control, name: 'amountText' });

  const findLinkRefusal = (candidate: BankLink): Refusal | null =>
    findBankLinkRefusal(candidate, newBankLinkWaitHours, now);
  const link =
    links.find(candidate => candidate.id === linkField.value) ??
    links.find(candidate => !findLinkRefusal(candidate)) ??
    links[0];
  const linkRefusal = findLinkRefusal(link);
  const { amountVnd } = parseVndAmount(amountField.value);
  const amountRefusal =
    market && amountVnd ? findWithdrawalRefusal(account, market, amountVnd) : null;
  const valuation = market ? valueAccount(account, market) : null;
  const withdrawableVnd = valuation ? getWithdrawableVnd(account.balanceVnd, valuation) : null;

  function changeAmount(text: string): void {
    amountField.onChange(text);
    otpRequest.reset();
  }

  function requestOtp(): void {
    if (amountVnd !== null) {
      const request = { id: createId(), amountVnd, bankLinkId: link.id };
      otpRequest.mutate(request, { onSuccess: () => onOtpSent({ request, link }) });
    }
  }

  const footer = (
    <>
      <ErrorNotice error={otpRequest.error} />
      <Button
        label={t('common:continue')}
        isDisabled={!isOnline || amountVnd === null || Boolean(linkRefusal ?? amountRefusal)}
        isBusy={otpRequest.isPending}
        onPress={requestOtp}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} hasPrices={Object.keys(account.exposures).length > 0}>
      <DestinationCard
        links={links}
        selectedId={link.id}
        refusal={linkRefusal}
        onSelect={linkField.onChange}
      />
      <Card gap="sm">
        <AmountField
          label={t('amount')}
          value={amountField.value}
          hint={t('withdraw.codeHint')}
          error={amountRefusal ? getErrorMessage(amountRefusal) : undefined}
          onChange={changeAmount}
          trailing={
            <Button
              kind="link"
              label={t('withdraw.all')}
              isDisabled={!withdrawableVnd}
              onPress={() => changeAmount(formatNumber(withdrawableVnd))}
            />
          }
        />
        <WithdrawalPreview
          balanceVnd={account.balanceVnd}
          valuation={valuation}
          withdrawableVnd={withdrawableVnd}
          amountVnd={amountRefusal ? null : amountVnd}
        />
      </Card>
    </Screen>
  );
}
