export { AggregateListPage as default } from '@/pages/aggregates/AggregateListPage';
