import type { ReactElement } from 'react';
import type { Fact } from './FactList';

export default function FactTiles({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <dl className="grid grid-cols-[repeat(auto-fit,minmax(10.5rem,1fr))] gap-3">
      {facts.map(([label, value]) => (
        <div key={label} className="rounded-lg border bg-recess p-3">
          <dt className="mb-1 text-xs text-secondary">{label}</dt>
          <dd className="text-base font-semibold">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
