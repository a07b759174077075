export * from './model/useQuoteActions';
export * from './model/useQuoteExpiry';
export * from './model/useQuoteForm';
export * from './ui/LastPriceRow';
export * from './ui/LiveFreight';
export * from './ui/QuoteDeliveryButtons';
export * from './ui/QuoteRateFields';
