export { SettlementPage as default } from '@/pages/finance/SettlementPage';
