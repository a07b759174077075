export * from './model/useTripForm';
export * from './ui/CrossedStatesField';
export * from './ui/CrewPickerFields';
export * from './ui/InitialRouteFields';
export * from './ui/RouteSection';
export * from './ui/StopSheet';
