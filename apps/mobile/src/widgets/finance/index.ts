export * from './EntryFields';
export * from './EntryHeader';
export * from './EntrySections';
export * from './ManualPayableNotice';
export * from './OpenBalanceCard';
export * from './PaidTotalCard';
export * from './UnsettledTrips';
