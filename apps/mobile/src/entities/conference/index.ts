export * from './ConferenceCard';
export * from './differences';
export * from './InvoiceKeyList';
export * from './queries';
export * from './status';
export * from './useConferences';
