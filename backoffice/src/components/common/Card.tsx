import type { ReactElement, ReactNode } from 'react';

type Props = { title?: string; description?: string; actions?: ReactNode; children: ReactNode };

export default function Card({ title, description, actions, children }: Props): ReactElement {
  return (
    <section
      aria-label={title}
      className="flex min-w-0 flex-col gap-3 rounded-lg border bg-panel p-4"
    >
      {title ? (
        <div className="flex items-start justify-between gap-4">
          <div>
            <h2 className="text-base font-semibold">{title}</h2>
            {description ? <p className="text-secondary">{description}</p> : null}
          </div>
          <div className="flex gap-2">{actions}</div>
        </div>
      ) : null}
      {children}
    </section>
  );
}
