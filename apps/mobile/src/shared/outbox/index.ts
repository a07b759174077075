export * from './Outbox';
export * from './OutboxTransport';
export * from './PhotoStore';
export * from './types';
