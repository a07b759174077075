export * from './AttentionSection';
export * from './CountTiles';
export * from './HistoryProgress';
export * from './ReceivablesSummary';
export * from './SetupList';
export * from './Shortcuts';
