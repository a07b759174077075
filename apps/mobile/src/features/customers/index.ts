export * from './model/useCustomerForm';
export * from './ui/CustomerFields';
export * from './ui/CustomerPickerField';
