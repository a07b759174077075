export * from './goBack';
export * from './routeAccess';
export * from './useRouteFilter';
