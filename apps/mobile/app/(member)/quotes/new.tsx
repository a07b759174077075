export { NewQuotePage as default } from '@/pages/quotes/QuoteFormPage';
