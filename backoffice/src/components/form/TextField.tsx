import type { ComponentProps, ReactElement } from 'react';
import Field, { type FieldProps } from './Field';

type Props = FieldProps & ComponentProps<'input'>;

export default function TextField({ name, label, hint, ...inputProps }: Props): ReactElement {
  return (
    <Field
      name={name}
      label={label}
      hint={hint}
      renderControl={controlProps => <input autoComplete="off" {...inputProps} {...controlProps} />}
    />
  );
}
