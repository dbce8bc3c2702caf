import type { ReactElement } from 'react';
import Field, { type FieldProps } from './Field';

type Props = FieldProps & { rows: number };

export default function TextAreaField({ rows, ...fieldProps }: Props): ReactElement {
  return <Field {...fieldProps} renderControl={props => <textarea rows={rows} {...props} />} />;
}
