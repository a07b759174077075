export { AggregateDetailPage as default } from '@/pages/aggregates/AggregateDetailPage';
