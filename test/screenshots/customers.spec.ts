import { captureScreens } from './captureScreens';

captureScreens('customers', 'manager', async ({ app, demo, texts, capture }) => {
  await capture('customer-list', '/customers');
  await capture('customer-detail', `/customers/${demo.examples.customer.id}`);
  await app.press(texts.common.actions.more);
  await app.press(texts.common.actions.delete);
  await capture('customer-delete');
  await app.press(texts.common.actions.close);
  await capture('customer-form', '/customers/new');
  await app.press(texts.common.address.city);
  await app.fill(texts.common.actions.search, 'sao jose');
  await capture('city-picker');
});

captureScreens('customers empty', 'emptyCompany', async ({ capture }) => {
  await capture('customer-list-empty', '/customers');
  await capture('record-not-found', '/customers/missing');
});
