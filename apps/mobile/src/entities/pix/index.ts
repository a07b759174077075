export * from './PixCard';
export * from './PixKeyField';
