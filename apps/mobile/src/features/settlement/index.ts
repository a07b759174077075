export { useReopenSettlement } from './model/useReopenSettlement';
export { useSettlementForm } from './model/useSettlementForm';
export { useShareReceipt } from './model/useShareReceipt';
export { DeductionFields } from './ui/DeductionFields';
export { LiveSettlementBalance, SettlementBreakdown } from './ui/SettlementBreakdown';
export { WithholdingFields } from './ui/WithholdingFields';
