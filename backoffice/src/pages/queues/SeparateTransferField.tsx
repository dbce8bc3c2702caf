import type { Refusal } from '@phusa/core';
import { type ReactElement, useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CheckboxField from '../../components/form/CheckboxField';

/** Answers a `LikelyDuplicate` refusal. Ticking the box sets `separateFromId` for the next attempt only. */
export default function SeparateTransferField({ refusal }: { refusal: Refusal }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const originalId = String(refusal.details.duplicateOfId);

  useEffect(() => () => setValue('separateFromId', null), [setValue]);

  return (
    <CheckboxField name="separateFromId" value={originalId} label={t('deposits.isSeparate')} />
  );
}
