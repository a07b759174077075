export * from './InvoiceKeyList';
export * from './LoadCard';
export * from './LoadPickerField';
export * from './LoadRow';
export * from './queries';
export * from './status';
export * from './useLoadWithCharge';
