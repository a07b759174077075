export { AttentionPage as default } from '@/pages/home/AttentionPage';
