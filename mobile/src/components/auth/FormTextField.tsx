import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import TextField, { type TextFieldProps } from '../common/TextField';
import { useFieldErrorMessage } from './useFieldErrorMessage';

type Props = TextFieldProps & { name: string };

/** A text field bound to the field `name` of the enclosing `FormProvider`. */
export default function FormTextField({ name, ...fieldProps }: Props): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={useFieldErrorMessage(fieldState.error)}
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
