export * from './AggregateTermsFields';
export * from './CrewFields';
