import type { StaffMember } from '@phusa/core';
import { createContext } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';

export const SessionContext = createContext<StaffMember | null>(null);

export function useSignedInMember(): StaffMember {
  return useRequiredContext(SessionContext, 'SessionContext');
}
