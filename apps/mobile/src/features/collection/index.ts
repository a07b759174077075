export { CollectionNotes } from './ui/CollectionNotes';
export { ReminderSheet } from './ui/ReminderSheet';
