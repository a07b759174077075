export * from './TripFinanceSection';
