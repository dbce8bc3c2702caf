import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

type Props = {
  name: string;
  label: string;
  /** What the field holds while ticked, in place of `true`. */
  value?: string;
  /** Another field to validate again when this one changes. */
  dependentName?: string;
};

export default function CheckboxField({ name, label, value, dependentName }: Props): ReactElement {
  const { register } = useFormContext();
  return (
    <label className="flex min-h-9 cursor-pointer items-center gap-3 font-semibold">
      <input
        type="checkbox"
        value={value}
        className="size-5 shrink-0 accent-gold"
        {...register(name, { deps: dependentName })}
      />
      {label}
    </label>
  );
}
