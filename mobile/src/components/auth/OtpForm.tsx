import { formatPhone, OTP_LENGTH, Refusal, SECOND_MS } from '@phusa/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import CodeInput from './CodeInput';
import { useSecondsLeft } from './useSecondsLeft';

type Props = {
  /** The E.164 number to which a code has just been sent. */
  phone: string;
  /** Called with the sixth digit. The form shows a rejection. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
};

const RESEND_DELAY_MS = 60 * SECOND_MS;

export default function OtpForm({ phone, onSubmit, onResend }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [error, setError] = useState<Error | null>(null);
  const [resendAt, setResendAt] = useState(() => Date.now() + RESEND_DELAY_MS);
  const secondsLeft = useSecondsLeft(resendAt);
  const refusalCode = error instanceof Refusal ? error.code : null;

  function handleError(failure: Error): void {
    setError(failure);
    // After a network failure the code is kept, to be submitted again.
    if (failure instanceof Refusal) {
      setCode('');
      setResendAt(Number(failure.details.retryAt ?? resendAt));
    }
  }

  const submission = useMutation({
    mutationFn: (digits: string) => onSubmit(digits),
    onMutate: () => setError(null),
    onError: handleError,
  });
  const resend = useMutation({
    mutationFn: () => onResend(),
    onMutate: () => setError(null),
    onError: handleError,
    onSuccess() {
      setCode('');
      setResendAt(Date.now() + RESEND_DELAY_MS);
    },
  });

  function changeCode(digits: string): void {
    if (submission.isPending || digits === code) {
      return;
    }
    setCode(digits);
    if (digits.length === OTP_LENGTH) {
      submission.mutate(digits);
    }
  }

  return (
    <View style={styles.form}>
      <AppText tone="secondary">
        {t('otp.sentTo')}{' '}
        <AppText weight="semibold">{formatPhone(phone).replace(/ /g, '\u00a0')}</AppText>.{' '}
        {t('otp.warning')}
      </AppText>
      <CodeInput
        label={t('otp.label')}
        value={code}
        onChange={changeCode}
        isInvalid={refusalCode === 'WrongCode' && code === ''}
        isDisabled={refusalCode === 'OtpLocked'}
      />
      <ErrorNotice error={error} />
      <Button
        label={t('otp.verify')}
        isDisabled={code.length < OTP_LENGTH}
        isBusy={submission.isPending}
        onPress={() => submission.mutate(code)}
      />
      {secondsLeft > 0 ? (
        <AppText variant="label" tone="secondary" align="center" style={styles.countdown}>
          {t('otp.resendIn', { countdown: formatCountdown(secondsLeft) })}
        </AppText>
      ) : (
        <Button
          kind="link"
          label={t('otp.resend')}
          isBusy={resend.isPending}
          onPress={resend.mutate}
        />
      )}
    </View>
  );
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  countdown: { paddingVertical: spacing.md },
});
