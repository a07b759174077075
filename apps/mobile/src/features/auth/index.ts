export * from './api/account';
export * from './ui/AccountFooter';
export * from './ui/BackToSignInButton';
export * from './ui/PasswordField';
export * from './ui/RoadIllustration';
export * from './ui/SignOutButton';
