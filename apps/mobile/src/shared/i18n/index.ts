export * from './I18nProvider';
export * from './useErrorMessage';
