export * from './AttentionRow';
export * from './queries';
export * from './useAttentionParams';
