import type { Role } from '@phusa/core';
import {
  Activity,
  ArrowDownToLine,
  ArrowUpFromLine,
  CalendarDays,
  FileUp,
  IdCard,
  Landmark,
  Layers,
  type LucideIcon,
  Newspaper,
  Rss,
  ScrollText,
  ShieldCheck,
  SlidersHorizontal,
  TriangleAlert,
  UserSearch,
} from 'lucide-react';
import type { ComponentType } from 'react';
import type { QueueName } from '../api/queues';
import type { Messages } from '../i18n/resources';
import ClientPage from '../pages/clients/ClientPage';
import ClientSearchPage from '../pages/clients/ClientSearchPage';
import ContractsPage from '../pages/contracts/ContractsPage';
import ImportPage from '../pages/import/ImportPage';
import ArticlesPage from '../pages/news/ArticlesPage';
import CalendarPage from '../pages/news/CalendarPage';
import SourcesPage from '../pages/news/SourcesPage';
import BankLinksPage from '../pages/queues/BankLinksPage';
import DepositsPage from '../pages/queues/DepositsPage';
import KycQueuePage from '../pages/queues/KycQueuePage';
import KycReviewPage from '../pages/queues/KycReviewPage';
import WithdrawalsPage from '../pages/queues/WithdrawalsPage';
import IncidentsPage from '../pages/risk/IncidentsPage';
import RiskPage from '../pages/risk/RiskPage';
import SettingsPage from '../pages/settings/SettingsPage';
import AuditPage from '../pages/staff/AuditPage';
import StaffPage from '../pages/staff/StaffPage';

export type Section = {
  /** Also its path. */
  name: keyof Messages['sections'];
  icon: LucideIcon;
  Page: ComponentType;
  /** Shown at `<name>/:userId`. */
  UserPage?: ComponentType;
  /** The queue whose length the navigation shows. */
  queue?: QueueName;
  /** Replaces the roles of the group. */
  roles?: Role[];
};

export type SectionGroup = { name: keyof Messages['groups']; roles: Role[]; sections: Section[] };

const GROUPS: SectionGroup[] = [
  {
    name: 'queues',
    roles: ['operations'],
    sections: [
      { name: 'kyc', icon: IdCard, Page: KycQueuePage, UserPage: KycReviewPage, queue: 'kyc' },
      { name: 'bankLinks', icon: Landmark, Page: BankLinksPage, queue: 'bankLinks' },
      { name: 'deposits', icon: ArrowDownToLine, Page: DepositsPage, queue: 'deposits' },
      { name: 'withdrawals', icon: ArrowUpFromLine, Page: WithdrawalsPage, queue: 'withdrawals' },
    ],
  },
  {
    name: 'monitoring',
    roles: ['operations'],
    sections: [
      { name: 'risk', icon: Activity, Page: RiskPage },
      { name: 'incidents', icon: TriangleAlert, Page: IncidentsPage, queue: 'incidents' },
      { name: 'clients', icon: UserSearch, Page: ClientSearchPage, UserPage: ClientPage },
    ],
  },
  {
    name: 'catalogue',
    roles: ['operations'],
    sections: [
      { name: 'contracts', icon: Layers, Page: ContractsPage },
      { name: 'import', icon: FileUp, Page: ImportPage },
      { name: 'settings', icon: SlidersHorizontal, Page: SettingsPage },
    ],
  },
  {
    name: 'news',
    roles: ['analyst'],
    sections: [
      { name: 'articles', icon: Newspaper, Page: ArticlesPage },
      { name: 'calendar', icon: CalendarDays, Page: CalendarPage },
      { name: 'sources', icon: Rss, Page: SourcesPage },
    ],
  },
  {
    name: 'administration',
    roles: ['admin'],
    sections: [
      { name: 'staff', icon: ShieldCheck, Page: StaffPage },
      { name: 'audit', icon: ScrollText, Page: AuditPage, roles: ['admin', 'operations'] },
    ],
  },
];

/** Lists what `heldRoles` may open. This shapes the navigation only: the server checks every request. */
export function listSectionGroups(heldRoles: Role[]): SectionGroup[] {
  return GROUPS.map(group => ({
    ...group,
    sections: group.sections.filter(({ roles = group.roles }) =>
      roles.some(role => heldRoles.includes(role)),
    ),
  })).filter(({ sections }) => sections.length > 0);
}
