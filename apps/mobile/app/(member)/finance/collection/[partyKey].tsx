export { DebtorPage as default } from '@/pages/finance/DebtorPage';
