import { formatPhone, OTP_LENGTH, otpCodeSchema } from '@phusa/core';
import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFirebase } from '../../api/firebase';
import { useCallable } from '../../api/useCallable';
import Button from '../../components/common/Button';
import ErrorNotice from '../../components/common/ErrorNotice';
import Notice from '../../components/common/Notice';
import TextField from '../../components/form/TextField';
import { defineInput } from '../../forms/inputs';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useLocale } from '../../i18n';

type Props = { phone: string; onChangePhone: () => void };

const codeFormSchema = z.object({
  code: defineInput((text, reject) => otpCodeSchema.safeParse(text).data ?? reject('InvalidOtp')),
});

export default function CodeForm({ phone, onChangePhone }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { auth } = useFirebase();
  const form = useSchemaForm(codeFormSchema, { code: '' });
  const resendOtp = useCallable('requestOtp');
  const verifyOtp = useCallable('verifyOtp');
  const signIn = useMutation({
    networkMode: 'always',
    async mutationFn(code: string) {
      resendOtp.reset();
      const { customToken } = await verifyOtp.mutateAsync({ phone, code, locale });
      await signInWithCustomToken(auth, customToken);
    },
  });

  function resendCode(): void {
    signIn.reset();
    form.reset();
    resendOtp.mutate({ phone, locale });
  }

  return (
    <form
      noValidate
      onSubmit={form.handleSubmit(({ code }) => signIn.mutate(code))}
      className="flex flex-col gap-4"
    >
      <p className="text-secondary">{t('signIn.codeSent', { phone: formatPhone(phone) })}</p>
      <FormProvider {...form}>
        <TextField
          name="code"
          label={t('signIn.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          maxLength={OTP_LENGTH}
          autoFocus
        />
      </FormProvider>
      <ErrorNotice error={signIn.error ?? resendOtp.error} />
      {resendOtp.isSuccess ? <Notice tone="positive">{t('signIn.codeResent')}</Notice> : null}
      <Button type="submit" kind="primary" disabled={signIn.isPending}>
        {t('signIn.title')}
      </Button>
      <div className="grid grid-cols-2 gap-2">
        <Button onClick={onChangePhone}>{t('signIn.changePhone')}</Button>
        <Button onClick={resendCode} disabled={resendOtp.isPending}>
          {t('signIn.resendCode')}
        </Button>
      </div>
    </form>
  );
}
