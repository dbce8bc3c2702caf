import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCallable } from '../../api/useCallable';
import StandalonePage from '../../app/StandalonePage';
import Button from '../../components/common/Button';
import ErrorNotice from '../../components/common/ErrorNotice';
import TextField from '../../components/form/TextField';
import { phoneInput } from '../../forms/inputs';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useLocale } from '../../i18n';
import CodeForm from './CodeForm';

const phoneFormSchema = z.object({ phone: phoneInput });

export default function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const form = useSchemaForm(phoneFormSchema, { phone: '' });
  const requestOtp = useCallable('requestOtp');

  const sendCode = form.handleSubmit(({ phone }) =>
    requestOtp.mutate({ phone, locale }, { onSuccess: () => setCodeRecipient(phone) }),
  );

  return (
    <StandalonePage title={t('signIn.title')}>
      {codeRecipient ? (
        <CodeForm phone={codeRecipient} onChangePhone={() => setCodeRecipient(null)} />
      ) : (
        <form noValidate onSubmit={sendCode} className="flex flex-col gap-4">
          <p className="text-secondary">{t('signIn.hint')}</p>
          <FormProvider {...form}>
            <TextField
              name="phone"
              label={t('common.phone')}
              type="tel"
              autoComplete="tel"
              autoFocus
            />
          </FormProvider>
          <ErrorNotice error={requestOtp.error} />
          <Button type="submit" kind="primary" disabled={requestOtp.isPending}>
            {t('signIn.sendCode')}
          </Button>
        </form>
      )}
    </StandalonePage>
  );
}
