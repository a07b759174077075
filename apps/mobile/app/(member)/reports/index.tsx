export { ReportsPage as default } from '@/pages/reports/ReportsPage';
