export { CollectionPage as default } from '@/pages/finance/CollectionPage';
