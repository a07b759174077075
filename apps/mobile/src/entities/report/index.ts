export type { LedgerScope } from './ledger';
export * from './queries';
