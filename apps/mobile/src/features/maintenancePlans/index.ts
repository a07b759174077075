export * from './ui/PlanSheet';
