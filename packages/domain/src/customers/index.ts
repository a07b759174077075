export * from './schemas';
export * from './saveCustomer';
