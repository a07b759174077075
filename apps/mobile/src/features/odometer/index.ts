export * from './ui/OdometerSheet';
