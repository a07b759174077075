export * from './OdometerCard';
export * from './PlanSection';
export * from './ServiceSections';
export * from './SpecificationSection';
