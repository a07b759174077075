export * from './model/useAggregateForm';
export * from './ui/AggregateFields';
export * from './ui/NewAggregateSheet';
