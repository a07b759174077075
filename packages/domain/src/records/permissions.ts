import { type Role, ROLES } from '../team/schemas';
import type { CollectionName } from './collections';

interface Permission {
  /** Roles that read every record of their company. */
  read: readonly Role[];
  /** Roles that change records, directly or through a callable. */
  write: readonly Role[];
  /** Every user also reads the record whose `id` is their uid. */
  readOwn?: true;
}

const MANAGER = ['manager'] as const;
const OFFICE = ['manager', 'dispatcher'] as const;
const DOCK = ['manager', 'checker'] as const;
const WORKSHOP = ['manager', 'fleet'] as const;

/** Drives tabs, routes, sync and callables. The rules tests hold `firestore.rules` to it. */
export const PERMISSIONS: Record<CollectionName, Permission> = {
  companies: { read: ROLES, write: MANAGER },
  companyRates: { read: MANAGER, write: MANAGER },
  users: { read: MANAGER, write: MANAGER, readOwn: true },
  invitations: { read: MANAGER, write: MANAGER },
  deletionRequests: { read: MANAGER, write: MANAGER, readOwn: true },
  auditEvents: { read: MANAGER, write: [] },
  counters: { read: OFFICE, write: OFFICE },
  customers: { read: OFFICE, write: MANAGER },
  quotes: { read: MANAGER, write: MANAGER },
  loads: { read: [...OFFICE, 'checker'], write: MANAGER },
  loadCharges: { read: MANAGER, write: MANAGER },
  taxDocuments: { read: OFFICE, write: MANAGER },
  taxDocumentContents: { read: MANAGER, write: MANAGER },
  fiscalSettings: { read: MANAGER, write: MANAGER },
  trips: { read: OFFICE, write: OFFICE },
  aggregates: { read: OFFICE, write: MANAGER },
  aggregateBankAccounts: { read: MANAGER, write: MANAGER },
  drivers: { read: OFFICE, write: MANAGER },
  conferences: { read: [...OFFICE, 'checker'], write: DOCK },
  // Other roles read a photo when they read its `parentCollection`.
  photos: { read: MANAGER, write: [...DOCK, 'fleet'] },
  financeEntries: { read: MANAGER, write: MANAGER },
  payments: { read: MANAGER, write: MANAGER },
  collectionNotes: { read: MANAGER, write: MANAGER },
  vehicles: { read: [...OFFICE, 'fleet'], write: WORKSHOP },
  plateReservations: { read: WORKSHOP, write: WORKSHOP },
  maintenancePlans: { read: [...OFFICE, 'fleet'], write: WORKSHOP },
  serviceRecords: { read: WORKSHOP, write: WORKSHOP },
};

export function canRead(role: Role, collection: CollectionName): boolean {
  return PERMISSIONS[collection].read.includes(role);
}

export function canWrite(role: Role, collection: CollectionName): boolean {
  return PERMISSIONS[collection].write.includes(role);
}
