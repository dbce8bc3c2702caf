import type { ReactElement } from 'react';

type Props<Value> = {
  label: string;
  values: readonly Value[];
  selected: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
};

export default function SegmentedControl<Value extends string>({
  label,
  values,
  selected,
  getLabel,
  onSelect,
}: Props<Value>): ReactElement {
  return (
    <div role="group" aria-label={label} className="flex w-fit rounded-lg border bg-recess p-0.5">
      {values.map(value => (
        <button
          key={value}
          type="button"
          aria-pressed={value === selected}
          onClick={() => onSelect(value)}
          className="min-h-8 cursor-pointer rounded-md px-3 font-semibold whitespace-nowrap text-secondary hover:text-main aria-pressed:bg-gold/16 aria-pressed:text-gold pointer-coarse:min-h-11"
        >
          {getLabel(value)}
        </button>
      ))}
    </div>
  );
}
