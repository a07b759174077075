export * from './AddressFields';
