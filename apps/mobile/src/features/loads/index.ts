export * from './api/saveLoadChanges';
