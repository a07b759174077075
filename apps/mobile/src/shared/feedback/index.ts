export * from './ActionError';
export * from './FeedbackProvider';
export * from './useAction';
