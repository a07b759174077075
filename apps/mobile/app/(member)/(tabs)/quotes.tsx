export { QuoteListPage as default } from '@/pages/quotes/QuoteListPage';
