export { EntryDetailPage as default } from '@/pages/finance/EntryDetailPage';
