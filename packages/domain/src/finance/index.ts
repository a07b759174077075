export * from './entries';
export * from './pix';
export * from './schemas';
export * from './tripResult';
