import { type ReactElement, useId } from 'react';
import { useFormContext, type UseFormRegisterReturn, useFormState } from 'react-hook-form';

export type FieldProps = { name: string; label: string; hint?: string };

type ControlProps = UseFormRegisterReturn & {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
};

type Props = FieldProps & { renderControl: (props: ControlProps) => ReactElement };

export const CONTROL_CLASSES =
  'min-h-10 w-full rounded-lg border border-outline bg-control px-3 py-2 placeholder:text-faint focus:border-gold focus:outline-none aria-invalid:border-down pointer-coarse:min-h-11 [&[readonly]]:border-line [&[readonly]]:text-secondary';

/** Puts a label above a control of the enclosing form, and its error or hint below. */
export default function Field({ name, label, hint, renderControl }: Props): ReactElement {
  const id = useId();
  const { register, getFieldState } = useFormContext();
  const error = getFieldState(name, useFormState({ name })).error?.message;

  return (
    <div className="min-w-0">
      <label htmlFor={id} className="mb-1.5 block text-[13px] font-semibold">
        {label}
      </label>
      {renderControl({
        ...register(name),
        id,
        className: CONTROL_CLASSES,
        'aria-invalid': error !== undefined,
        'aria-describedby': `${id}-note`,
      })}
      <p
        id={`${id}-note`}
        className={`mt-1 text-xs empty:hidden ${error ? 'text-down' : 'text-secondary'}`}
      >
        {error ?? hint}
      </p>
    </div>
  );
}
