export * from './AttentionRow';
export * from './queries';
