export { billLoadManually } from './billLoadManually';
export { cancelAutomaticEntry, cancelSettlement } from './cancellations';
export { markReminded } from './markReminded';
export { payAggregate } from './payAggregate';
export { recordTransfer } from './recordTransfer';
export { sendReminder } from './sendReminder';
