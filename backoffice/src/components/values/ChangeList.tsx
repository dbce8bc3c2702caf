import type { ReactElement } from 'react';

/** A side that has no value is empty. */
export type Change = { label: string; before: string; after: string };

export default function ChangeList({ changes }: { changes: Change[] }): ReactElement {
  return (
    <ul className="flex flex-col gap-1 wrap-anywhere">
      {changes.map(({ label, before, after }) => (
        <li key={label}>
          <span className="text-secondary">{label}: </span>
          {before ? <del className="text-secondary">{before}</del> : null}
          {before && after ? ' → ' : null}
          {after}
        </li>
      ))}
    </ul>
  );
}
