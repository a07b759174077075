export * from './CardHeading';
export * from './FreightLines';
export * from './priceGuides';
export * from './queries';
export * from './QuoteCard';
export * from './QuoteStatusBadge';
export * from './RouteEnds';
export * from './status';
