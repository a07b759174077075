export * from './OutboxNotice';
export * from './SyncBadge';
