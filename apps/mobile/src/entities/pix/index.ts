export * from './PayeeAccount';
export * from './PixCard';
export * from './PixKeyField';
