export * from './ui/ScopePicker';
export * from './model/useReportScope';
