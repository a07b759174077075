export * from './account';
export * from './activity';
export * from './anonymization';
export * from './company';
export * from './invitations';
export * from './members';
export * from './schemas';
