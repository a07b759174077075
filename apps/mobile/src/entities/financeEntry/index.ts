export * from './DebtorCard';
export * from './EntryRow';
export * from './GroupedEntryRow';
export * from './queries';
export * from './status';
export * from './TotalCard';
export * from './useSuggestedCents';
