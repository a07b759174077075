export * from './model/useDriverForm';
export * from './ui/DriverFields';
export * from './ui/NewDriverSheet';
