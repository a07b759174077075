export * from './SyncEngine';
