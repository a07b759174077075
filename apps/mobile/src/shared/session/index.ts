export * from './SessionProvider';
export * from './useBusinessDate';
export * from './useLocalQuery';
export type { Workspace } from './Workspace';
export * from './WorkspaceContext';
