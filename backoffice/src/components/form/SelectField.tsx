import { ChevronDown } from 'lucide-react';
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
        <div className="relative">
          <select {...controlProps} className={`${controlProps.className} appearance-none pr-9`}>
            {placeholder ? <option value="">{placeholder}</option> : null}
            {values.map(value => (
              <option key={value} value={value}>
                {getLabel(value)}
              </option>
            ))}
          </select>
          <ChevronDown
            size={16}
            className="pointer-events-none absolute inset-y-0 right-3 my-auto text-secondary"
          />
        </div>
      )}
    />
  );
}
