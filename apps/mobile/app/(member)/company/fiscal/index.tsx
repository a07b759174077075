export { FiscalSettingsPage as default } from '@/pages/fiscalSettings/FiscalSettingsPage';
