export * from './addEmailBreaks';
export * from './ContactRows';
export * from './describePerson';
