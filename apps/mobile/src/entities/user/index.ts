export * from './MemberRow';
export * from './queries';
export * from './useRoleChoices';
export * from './useUserName';
