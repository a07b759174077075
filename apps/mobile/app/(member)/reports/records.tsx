export { FigureRecordsPage as default } from '@/pages/reports/FigureRecordsPage';
