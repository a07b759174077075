import { captureScreens } from './captureScreens';

captureScreens('account', 'signedOut', async ({ app, texts, capture }) => {
  await app.expectText(texts.auth.signIn.title);
  await capture('sign-in');
  await app.press(texts.auth.signIn.submit);
  await capture('sign-in-errors');
  await capture('sign-up', '/sign-up');
  await capture('reset-password', '/reset-password');
});
