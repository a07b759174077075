export { OutboxPage as default } from '@/pages/outbox/OutboxPage';
