export * from './ConferenceCard';
export * from './differences';
export * from './facts';
export * from './InvoiceKeyList';
export * from './LoadToCheckCard';
export * from './queries';
export * from './status';
export * from './useConferences';
