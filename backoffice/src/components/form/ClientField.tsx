import { normalizePhone } from '@phusa/core';
import { type ReactElement, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useClientByPhone } from '../../api/clients';
import { phoneInput, rejectInput } from '../../forms/inputs';
import Loaded from '../common/Loaded';
import Notice from '../common/Notice';
import KycTag from '../values/KycTag';
import TextField from './TextField';

export const EMPTY_CLIENT_VALUES = { phone: '', userId: '' };

export const clientInputSchema = z
  .looseObject({ phone: phoneInput, userId: z.string() })
  .superRefine(({ userId }, context) => {
    if (userId === '') {
      rejectInput(context, 'UnknownClient', 'phone');
    }
  });

/** A `phone` field that shows whose number it is, and keeps the form's `userId` in step with it. */
export default function ClientField(): ReactElement {
  const { t } = useTranslation();
  const phone = normalizePhone(useWatch({ name: 'phone' }));
  return (
    <>
      <TextField name="phone" label={t('clients.phone')} type="tel" />
      {phone ? <ClientMatch key={phone} phone={phone} /> : null}
    </>
  );
}

function ClientMatch({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const { setValue, clearErrors } = useFormContext();
  const client = useClientByPhone(phone);
  const userId = client.data?.id ?? '';

  useEffect(() => {
    setValue('userId', userId);
    clearErrors('phone');
    return () => setValue('userId', '');
  }, [setValue, clearErrors, userId]);

  return (
    <Loaded source={client}>
      {user =>
        user ? (
          <p
            role="status"
            className="flex items-center justify-between gap-3 rounded-lg border bg-recess p-3 font-semibold"
          >
            {user.fullName || t('common.client')}
            <KycTag user={user} />
          </p>
        ) : (
          <Notice tone="caution">{t('clients.notFound')}</Notice>
        )
      }
    </Loaded>
  );
}
