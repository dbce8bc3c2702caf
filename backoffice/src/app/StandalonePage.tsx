import type { ReactElement, ReactNode } from 'react';
import Brand from './Brand';
import LanguageSwitch from './LanguageSwitch';

type Props = { title: string; children: ReactNode };

/** The frame of a page that is shown without the navigation. */
export default function StandalonePage({ title, children }: Props): ReactElement {
  return (
    <main className="mx-auto flex min-h-dvh w-full max-w-md flex-col justify-center gap-4 p-4">
      <title>{`${title} · Phusa`}</title>
      <div className="flex items-center justify-between">
        <Brand />
        <LanguageSwitch />
      </div>
      <div className="flex flex-col gap-4 rounded-2xl border bg-panel p-6">
        <h1 className="text-[22px]/7 font-semibold">{title}</h1>
        {children}
      </div>
    </main>
  );
}
