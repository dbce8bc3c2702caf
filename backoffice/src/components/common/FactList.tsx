import type { ReactElement, ReactNode } from 'react';

export type Fact = [label: string, value: ReactNode];

export default function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <dl className="divide-y">
      {facts.map(([label, value]) => (
        <div key={label} className="flex items-baseline justify-between gap-6 py-2">
          <dt className="text-secondary">{label}</dt>
          <dd className="min-w-0 text-right font-semibold wrap-break-word">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
