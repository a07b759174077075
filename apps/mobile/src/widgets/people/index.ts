export * from './PersonDetailScreen';
export * from './PersonListScreen';
