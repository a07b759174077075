export * from './LoadChecksSection';
