export * from './createFirebaseClients';
export * from './errors';
export * from './PageReader';
export * from './requests';
export * from './snapshots';
export * from './token';
export * from './transaction';
