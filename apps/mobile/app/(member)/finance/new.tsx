export { NewEntryPage as default } from '@/pages/finance/EntryFormPage';
