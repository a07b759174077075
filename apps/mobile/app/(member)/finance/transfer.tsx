export { TransferPage as default } from '@/pages/finance/TransferPage';
