import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

export type ButtonKind = 'primary' | 'secondary' | 'danger';

type Props = ComponentProps<'button'> & { kind?: ButtonKind; icon?: LucideIcon };

const KIND_CLASSES: Record<ButtonKind, string> = {
  primary: 'border-gold bg-gold text-page',
  secondary: 'bg-control text-main',
  danger: 'border-down bg-down text-page',
};

export function getButtonClasses(kind: ButtonKind = 'secondary'): string {
  return `inline-flex min-h-9 cursor-pointer items-center justify-center gap-2 rounded-lg border px-3.5 font-semibold whitespace-nowrap hover:brightness-115 active:brightness-90 disabled:pointer-events-none disabled:opacity-55 pointer-coarse:min-h-11 ${KIND_CLASSES[kind]}`;
}

export default function Button({ kind, icon: Icon, children, ...props }: Props): ReactElement {
  return (
    <button type="button" className={getButtonClasses(kind)} {...props}>
      {Icon ? <Icon size={16} /> : null}
      {children}
    </button>
  );
}
