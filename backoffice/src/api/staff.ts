import { type AuditEntry, ROLES, type StaffMember } from '@phusa/core';
import { orderBy, where } from 'firebase/firestore';
import { type PagedList, usePagedList } from './paging';

/** An empty value matches every entry. */
export type AuditFilter = Pick<AuditEntry, 'action' | 'actorId'>;

export function useStaffWithRoles(): PagedList<StaffMember> {
  return usePagedList('staff', where('roles', 'array-contains-any', ROLES));
}

export function useAuditLog(filter: AuditFilter): PagedList<AuditEntry> {
  const conditions = Object.entries(filter)
    .filter(([, value]) => value !== '')
    .map(([field, value]) => where(field, '==', value));
  return usePagedList('audit', ...conditions, orderBy('createdAt', 'desc'));
}
