import { captureScreens } from './captureScreens';

captureScreens('home', 'manager', async ({ app, texts, capture }) => {
  await capture('home-manager');
  await capture('attention', '/attention');
  await capture('search-empty', '/search');
  await app.fill(texts.common.actions.search, 'curitiba');
  await capture('search-results');
  await app.fill(texts.common.actions.search, 'xyz');
  await capture('search-no-results');
  await app.open('/');
  await app.page.context().setOffline(true);
  await capture('home-offline');
});

for (const login of ['dispatcher', 'checker', 'fleet', 'emptyCompany'] as const) {
  captureScreens(`home of ${login}`, login, ({ capture }) => capture(`home-${login}`));
}
