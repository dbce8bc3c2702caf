import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

type Props = { name: string; label: string };

export default function CheckboxField({ name, label }: Props): ReactElement {
  const { register } = useFormContext();
  return (
    <label className="flex min-h-9 cursor-pointer items-center gap-3 font-semibold">
      <input type="checkbox" className="size-5 shrink-0 accent-gold" {...register(name)} />
      {label}
    </label>
  );
}
