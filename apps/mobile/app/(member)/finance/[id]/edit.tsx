export { EditEntryPage as default } from '@/pages/finance/EntryFormPage';
