export { QuoteDetailPage as default } from '@/pages/quotes/QuoteDetailPage';
