import { Inbox, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

type Props = { icon?: LucideIcon; title: string; hint: string; children?: ReactNode };

export default function EmptyState({
  icon: Icon = Inbox,
  title,
  hint,
  children,
}: Props): ReactElement {
  return (
    <div className="flex flex-col items-center gap-3 px-4 py-8 text-center">
      <span className="rounded-full border bg-control p-2.5 text-secondary">
        <Icon size={20} />
      </span>
      <div className="max-w-md">
        <p className="font-semibold">{title}</p>
        <p className="text-secondary">{hint}</p>
      </div>
      {children}
    </div>
  );
}
