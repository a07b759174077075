export { useOverpaymentGuard } from './model/useOverpaymentGuard';
export { PaymentFields } from './ui/PaymentFields';
export { PaymentHistory } from './ui/PaymentHistory';
export { PaymentSheet } from './ui/PaymentSheet';
export { WriteOffSheet } from './ui/WriteOffSheet';
