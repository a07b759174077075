export * from './openServiceForm';
export * from './queries';
export * from './ServiceRow';
export * from './useServiceItems';
