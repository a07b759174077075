export * from './model/useServiceForm';
export * from './model/useVoidAction';
export * from './ui/ServiceFields';
