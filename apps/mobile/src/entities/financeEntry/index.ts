export * from './EntryRow';
export * from './queries';
export * from './status';
