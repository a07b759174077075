export * from './cancelLoad';
export * from './importLoads';
export * from './invoiceKeys';
export * from './loadInput';
export * from './loadRules';
export * from './newLoad';
export * from './saveLoad';
export * from './schemas';
