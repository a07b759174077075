export { emailQuote } from './emailQuote';
export { expireQuotes } from './expireQuotes';
