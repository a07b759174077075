export * from './freight';
export * from './minimumFreight';
export * from './minimumFreightTable';
export * from './quoteDocument';
export * from './quoteStatus';
export * from './routeKey';
export * from './saveQuote';
export * from './schemas';
