import { formatPhone } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { type QueueName, useQueue } from '../api/queues';
import Brand from './Brand';
import LanguageSwitch from './LanguageSwitch';
import type { SectionGroup } from './sections';
import { useSignedInMember } from './session';
import SignOutButton from './SignOutButton';

export default function Sidebar({ groups }: { groups: SectionGroup[] }): ReactElement {
  const { t } = useTranslation();
  const { phone } = useSignedInMember();
  return (
    <header className="flex shrink-0 flex-col border-b bg-recess md:sticky md:top-0 md:h-dvh md:w-64 md:border-r md:border-b-0">
      <div className="px-6 pt-6 pb-2">
        <Brand />
      </div>
      <nav className="flex flex-1 gap-3 overflow-auto p-3 md:flex-col">
        {groups.map(group => (
          <div key={group.name} className="max-md:flex">
            <p className="px-3 pb-1 text-xs text-faint max-md:hidden">
              {t(`groups.${group.name}`)}
            </p>
            {group.sections.map(({ name, icon: Icon, queue }) => (
              <NavLink
                key={name}
                to={`/${name}`}
                className="flex min-h-8 items-center gap-2.5 rounded-lg px-3 whitespace-nowrap hover:bg-control aria-[current=page]:bg-gold/16 aria-[current=page]:font-semibold aria-[current=page]:text-gold pointer-coarse:min-h-11"
              >
                <Icon size={16} />
                {t(`sections.${name}`)}
                {queue ? <QueueLength name={queue} /> : null}
              </NavLink>
            ))}
          </div>
        ))}
      </nav>
      <div className="flex flex-wrap items-center justify-between gap-2 border-t p-3">
        <p className="w-full px-1 text-xs text-secondary">
          {t('session.signedInAs', { phone: formatPhone(phone) })}
        </p>
        <LanguageSwitch />
        <SignOutButton />
      </div>
    </header>
  );
}

function QueueLength({ name }: { name: QueueName }): ReactElement | null {
  const { data: items = [], showNext } = useQueue(name);
  return items.length > 0 ? (
    <span className="ml-auto rounded-md bg-caution px-1.5 text-xs/5 font-semibold text-page">
      {items.length}
      {showNext ? '+' : null}
    </span>
  ) : null;
}
