export * from './ActivitySection';
