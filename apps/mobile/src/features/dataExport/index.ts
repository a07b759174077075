export * from './model/useDataExport';
