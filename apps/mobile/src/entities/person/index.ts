export * from './ContactRows';
export * from './describePerson';
