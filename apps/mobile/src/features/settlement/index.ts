export { useReopenSettlement } from './model/useReopenSettlement';
export { useSettlementForm } from './model/useSettlementForm';
export { useShareReceipt } from './model/useShareReceipt';
export { DeductionFields, WithholdingFields } from './ui/SettlementFields';
export { LiveSettlementBalance, SettlementBreakdown } from './ui/SettlementBreakdown';
