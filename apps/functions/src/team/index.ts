export { acceptInvitation } from './acceptInvitation';
export * from './activity';
export { confirmDeletion, requestDeletion, withdrawDeletion } from './deletion';
export * from './displayNames';
export { revokeInvitation, sendInvitation } from './invitations';
export { updateMember } from './members';
