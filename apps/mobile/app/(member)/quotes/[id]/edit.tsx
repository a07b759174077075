export { EditQuotePage as default } from '@/pages/quotes/QuoteFormPage';
