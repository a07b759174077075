import { buildInvoiceKey, getRelativeDate, TestCompany } from '../support/testCompany';
import { captureScreens } from './captureScreens';

captureScreens('quotes', 'manager', async ({ app, demo, texts, capture }) => {
  const { quotes, loads } = demo.examples;
  await capture('quote-list', '/quotes');
  await capture('quote-draft', `/quotes/${quotes.draft.id}`);
  await capture('quote-accepted', `/quotes/${loads.ready.quoteId}`);
  await capture('quote-sent', `/quotes/${quotes.expiring.id}`);
  await app.press(texts.quotes.actions.email);
  await capture('quote-email');
  await app.press(texts.common.actions.close);
  await capture('quote-form', `/quotes/new?templateId=${quotes.expiring.id}`);
  await app.findText(texts.quotes.fields.validUntil).scrollIntoViewIfNeeded();
  await capture('quote-form-guides');
  await app.press(/ANTT/);
  await capture('minimum-freight');
});

captureScreens('loads', 'manager', async ({ app, demo, texts, capture }) => {
  const { loads } = demo.examples;
  await capture('load-list', '/loads');
  for (const [name, load] of Object.entries(loads)) await capture(`load-${name}`, `/loads/${load.id}`);
  await app.open(`/loads/${loads.inTransit.id}`);
  await app.findText(texts.loads.detail.related).scrollIntoViewIfNeeded();
  await capture('load-billing');
  await app.press(texts.common.actions.more);
  await capture('load-menu');
  await app.press(texts.common.actions.close);
  await capture('load-form-locked', `/loads/${loads.inTransit.id}/edit`);
  await capture('load-form', `/loads/${loads.ready.id}/edit`);

  const keys = Array.from({ length: 8 }, (_, index) => buildInvoiceKey(90_000 + index));
  const doubtfulKeys = [keys[0].slice(1), '1'.repeat(44), loads.inTransit.invoiceKeys[0]];
  await app.fill(texts.loads.keys.label, [...keys, ...doubtfulKeys].join('\n'));
  await app.findText(texts.loads.parties.summary).scrollIntoViewIfNeeded();
  await capture('load-form-keys');
  await app.press(new RegExp(texts.loads.parties.summary));
  await app.findText(texts.loads.parties.recipient).scrollIntoViewIfNeeded();
  await capture('load-form-parties');
  await app.press(new RegExp(texts.loads.keys.seeAll.replace('{{keyCount}}', '\\d+')));
  await capture('load-keys');
});

captureScreens('loads for a dispatcher', 'dispatcher', async ({ demo, capture }) => {
  await capture('load-list-dispatcher', '/loads');
  await capture('load-ready-dispatcher', `/loads/${demo.examples.loads.ready.id}`);
});

captureScreens('quotes and loads empty', 'emptyCompany', async ({ app, texts, capture }) => {
  await capture('quote-list-empty', '/quotes');
  await capture('load-list-empty', '/loads');
  await app.open('/quotes/new');
  await app.press(texts.quotes.actions.send);
  await capture('quote-form-errors');
});

captureScreens('closed quotes and loads', 'signedOut', async ({ app, capture }) => {
  const company = await TestCompany.create();
  const expiredQuote = await company.add('quotes', { validUntil: getRelativeDate(-3) });
  const rejectedQuote = await company.add('quotes', { status: 'rejected' });
  const cancelledLoad = await company.add('loads', { status: 'cancelled' });
  await app.signIn(company.manager);

  await capture('quote-expired', `/quotes/${expiredQuote.id}`);
  await capture('quote-rejected', `/quotes/${rejectedQuote.id}`);
  await capture('load-cancelled', `/loads/${cancelledLoad.id}`);
});
