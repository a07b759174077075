export * from './AccountScreen';
export * from './FormScreen';
export * from './ListScreen';
export * from './RecordScreen';
export * from './Screen';
export * from './useRefreshControl';
