import type { CalendarDate, Company, User } from '@eixo/domain';
import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../services/useRequiredContext';
import type { SyncStatus } from '../sync';
import type { Workspace } from './Workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export const MembershipContext = createContext<{ user: User; company: Company; today: CalendarDate } | null>(
  null,
);

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}

export function useCurrentUser(): User {
  return useRequiredContext(MembershipContext, 'MembershipContext').user;
}

export function useCompany(): Company {
  return useRequiredContext(MembershipContext, 'MembershipContext').company;
}

/** Today in the company's time zone. It changes at midnight. */
export function useToday(): CalendarDate {
  return useRequiredContext(MembershipContext, 'MembershipContext').today;
}

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useWorkspace().sync.status, selectValue);
}
