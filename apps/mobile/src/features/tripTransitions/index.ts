export * from './model/useTripStart';
export * from './ui/CancelTripSheet';
export * from './ui/CloseTripSheet';
export * from './ui/DeliverTripSheet';
