import type { ReactElement } from 'react';
import Field, { type FieldProps } from './Field';

type Props<Value> = FieldProps & {
  values: readonly Value[];
  getLabel?: (value: Value) => string;
  /** The label of an extra first option, whose value is empty. */
  placeholder?: string;
};

export default function SelectField<Value extends string>({
  values,
  getLabel = String,
  placeholder,
  ...fieldProps
}: Props<Value>): ReactElement {
  return (
    <Field
      {...fieldProps}
      renderControl={controlProps => (
        <select {...controlProps}>
          {placeholder ? <option value="">{placeholder}</option> : null}
          {values.map(value => (
            <option key={value} value={value}>
              {getLabel(value)}
            </option>
          ))}
        </select>
      )}
    />
  );
}
