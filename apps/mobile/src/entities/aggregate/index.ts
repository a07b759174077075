export * from './AggregatePickerField';
export * from './queries';
