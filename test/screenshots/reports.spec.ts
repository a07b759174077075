import { captureScreens } from './captureScreens';

captureScreens('reports', 'manager', async ({ app, demo, texts: { reports, common }, capture }) => {
  const scrollToTitle = (title: string) =>
    app.findText(title).evaluate((element) => element.scrollIntoView({ block: 'start' }));

  await app.open('/reports');
  await app.expectText(reports.titles.trips);
  await app.findText(reports.historyIncomplete).waitFor({ state: 'hidden', timeout: 90_000 });
  await capture('reports');
  // The chart's own touch layer covers the bars.
  await app.page.getByTestId('bar-revenueCents-3').click({ force: true });
  await capture('reports-month');
  await scrollToTitle(reports.titles.trips);
  await capture('reports-vehicles');
  await scrollToTitle(reports.titles.aging);
  await capture('reports-aging');
  await scrollToTitle(reports.titles.customers);
  await capture('reports-customers');
  await app.press(reports.seeAll.replace('{{rowCount}}', String(demo.records.customers.length)));
  await capture('reports-ranking');
  await app.press(common.actions.close);
  await app.press(reports.presets.month, 'tab');
  await capture('reports-one-month');
  await app.press(reports.presets.year, 'tab');
  await capture('reports-year');
  await app.press(reports.presets.custom, 'tab');
  await capture('reports-period');
  await app.press(common.actions.close);
  await app.press(reports.bases.dueDate.label);
  await capture('reports-basis');
  await app.press(common.actions.close);
  await app.press(reports.export.title);
  await capture('reports-export');
  await app.press(common.actions.close);
  await app.press(/^[A-Z]{3}\d\w\d\d: /);
  await capture('reports-records');
});

captureScreens('reports empty', 'emptyCompany', ({ capture }) => capture('reports-empty', '/reports'));
