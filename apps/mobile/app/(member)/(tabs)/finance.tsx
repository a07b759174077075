export { FinancePage as default } from '@/pages/finance/FinancePage';
