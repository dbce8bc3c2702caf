import type { ReactElement, ReactNode } from 'react';

type Props = { title: string; description?: string; actions?: ReactNode; children: ReactNode };

export default function Page({ title, description, actions, children }: Props): ReactElement {
  return (
    <div className="flex flex-col gap-4">
      <title>{`${title} · Phusa`}</title>
      <header className="mb-2 flex flex-wrap items-start justify-between gap-4">
        <div className="min-w-64 flex-1">
          <h1 className="text-[22px]/9 font-semibold">{title}</h1>
          {description ? <p className="max-w-3xl text-secondary">{description}</p> : null}
        </div>
        <div className="flex flex-wrap gap-2">{actions}</div>
      </header>
      {children}
    </div>
  );
}
