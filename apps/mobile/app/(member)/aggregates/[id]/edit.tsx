export { EditAggregatePage as default } from '@/pages/aggregates/AggregateFormPage';
