import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextFieldProps } from '../common/TextField';
import FormTextField from './FormTextField';

type Props = Pick<TextFieldProps, 'onSubmitEditing'>;

export default function PhoneField(props: Props): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="phone"
      label={t('phone.label')}
      hint={t('phone.hint')}
      placeholder="0912 345 678"
      autoComplete="tel"
      inputMode="tel"
      maxLength={24}
      {...props}
    />
  );
}
