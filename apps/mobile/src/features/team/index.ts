export * from './model/useDeletionActions';
export * from './model/useMemberActions';
export * from './ui/DeletionScope';
export * from './ui/InvitationRow';
export * from './ui/InvitationSheet';
export * from './ui/InviteSheet';
export * from './ui/InvitationCodeSheet';
export * from './ui/ProfileSheet';
