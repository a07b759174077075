export * from './capture';
export * from './documents';
export * from './location';
export * from './services';
export * from './ServicesContext';
