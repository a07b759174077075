export * from './model/useTripSheetAction';
