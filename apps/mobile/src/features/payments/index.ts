export { useTransferForm } from './model/useTransferForm';
export { PaymentFields } from './ui/PaymentFields';
export { PaymentHistory } from './ui/PaymentHistory';
export { PaymentSheet } from './ui/PaymentSheet';
export { TransferEntries } from './ui/TransferEntries';
export { WriteOffSheet } from './ui/WriteOffSheet';
