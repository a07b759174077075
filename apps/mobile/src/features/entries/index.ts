export { useCancelEntry } from './model/useCancelEntry';
export { useEntryForm } from './model/useEntryForm';
export { InstalmentPreview } from './ui/InstalmentPreview';
export { AggregatePaymentNotice } from './ui/AggregatePaymentNotice';
export { LoadPurposeField } from './ui/LoadPurposeField';
