export { NewAggregatePage as default } from '@/pages/aggregates/AggregateFormPage';
