import { chooseFiles } from '../e2e/support/chooseFiles';
import { buildInvoiceXml, OTHER_ROUTE } from '../fixtures/invoiceXml';
import { captureScreens } from './captureScreens';

captureScreens(
  'invoice import',
  'emptyCompany',
  async ({ app, texts: { invoices }, capture, captureNow }) => {
    await capture('invoice-import-empty', '/invoices/import');
    await chooseFiles(app, invoices.chooseFiles, {
      'nfe-4821.xml': buildInvoiceXml(4821),
      'nfe-4822.xml': buildInvoiceXml(4822),
    });
    await capture('invoice-import-preview');

    await chooseFiles(app, invoices.addFiles, {
      'nfe-4821 (1).xml': buildInvoiceXml(4821),
      'nfe-4830.xml': buildInvoiceXml(4830, OTHER_ROUTE),
      'danfe-4821.pdf': '%PDF-1.7',
    });
    await capture('invoice-import-problems');
    await app.findText(invoices.createCustomer).scrollIntoViewIfNeeded();
    await capture('invoice-import-no-weight');

    await app.findText(invoices.targets.existing).click();
    await capture('invoice-import-existing');

    await app.findText(invoices.targets.new).click();
    // The commit gets no reply, so the progress state stays on screen.
    await app.page.route('**/documents:commit*', () => undefined);
    await app.press(invoices.createLoads_other.replace('{{count}}', '2'));
    await app.expectText(invoices.creating_other);
    await captureNow('invoice-import-progress');
  },
);

captureScreens('invoice batch', 'emptyCompany', async ({ app, texts: { invoices }, capture }) => {
  const formatShowMore = (count: number) => invoices.showMore.replace('{{remainingCount}}', String(count));
  await app.open('/invoices/import');
  await chooseFiles(app, invoices.chooseFiles, {
    'lote.xml': `<enviNFe>${buildInvoiceXml(4821).repeat(51)}</enviNFe>`,
  });
  await app.findText(formatShowMore(30)).click();
  await app.findText(formatShowMore(10)).scrollIntoViewIfNeeded();
  await capture('invoice-import-many-problems');
});

captureScreens('invoice reading', 'emptyCompany', async ({ app, texts: { invoices }, captureNow }) => {
  await app.open('/invoices/import');
  // Each read takes 300 ms and that of the last file never ends, so the progress state stays on screen.
  await app.page.evaluate(() => {
    File.prototype.arrayBuffer = function () {
      return new Promise((resolve) => {
        if (this.name !== 'last.xml') setTimeout(() => resolve(new Response(this).arrayBuffer()), 300);
      });
    };
  });
  const xml = buildInvoiceXml(4821);
  await chooseFiles(app, invoices.chooseFiles, { 'first.xml': xml, 'second.xml': xml, 'last.xml': xml });
  await app.expectText(invoices.readingProgress.replace('{{percent}}', '33'));
  await captureNow('invoice-import-reading');
});
