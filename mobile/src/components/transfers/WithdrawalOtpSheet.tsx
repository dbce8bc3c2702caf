import { formatVndInWords, Refusal } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/client';
import type { useCallable } from '../../api/useCallable';
import { useFormatters } from '../../i18n/useFormatters';
import { useDevice } from '../../store/platform';
import { useUser } from '../../store/session';
import OtpForm from '../auth/OtpForm';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import AmountSummary from './AmountSummary';
import { formatDestination } from './transferDisplay';
import type { WithdrawalDraft } from './WithdrawalForm';

type Props = {
  draft: WithdrawalDraft;
  confirmation: ReturnType<typeof useCallable<'confirmWithdrawal'>>;
  onClose: () => void;
};

export default function WithdrawalOtpSheet({
  draft: { request, link },
  confirmation,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('transfers');
  const { formatVnd, locale } = useFormatters();
  const { callFunction } = useApiClient();
  const { haptics } = useDevice();
  const { phone } = useUser();
  const isOutcomeUnknown = confirmation.isError && !(confirmation.error instanceof Refusal);

  async function submitCode(code: string): Promise<void> {
    await confirmation.mutateAsync({ ...request, code });
    haptics.playSuccess();
  }

  return (
    <Sheet title={t('withdraw.confirmTitle')} onClose={onClose}>
      <AmountSummary
        amount={formatVnd(request.amountVnd)}
        caption={t('withdraw.summary', {
          words: formatVndInWords(request.amountVnd, locale),
          destination: formatDestination(link),
        })}
      />
      {isOutcomeUnknown ? <Notice message={t('withdraw.checking')} /> : null}
      <OtpForm
        phone={phone}
        onSubmit={submitCode}
        onResend={() => callFunction('requestWithdrawalOtp', request)}
      />
    </Sheet>
  );
}
