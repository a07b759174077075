import { randomUUID } from 'node:crypto';

import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import { toBuffer } from 'qrcode';

import { callFunctionAs } from '../support/callFunctionAs';
import { startSmtpServer } from '../support/smtpServer';
import { TestCompany } from '../support/testCompany';

const PIX_KEY = { kind: 'cnpj', value: '11222333000181' } as const;

/** A customer who owes 600.00 of one entry and 1,000.00 of another, and has paid a third. */
async function setUpReminder({ companyFields = {}, customerFields = {}, beforeAccept = undefined } = {}) {
  const company = await TestCompany.create(companyFields);
  const customer = await company.add('customers', { email: 'contas@aurora.test', ...customerFields });
  const entries = await Promise.all(
    [
      { reference: 'L-1021', paidCents: 40_000, status: 'partial' },
      { reference: 'L-1022' },
      { reference: 'L-1023', paidCents: 100_000, status: 'paid' },
    ].map((fields) => company.add('financeEntries', { customerId: customer.id, ...fields })),
  );
  const { messages, mailTransport } = await startSmtpServer(beforeAccept);
  const request = { reminderId: randomUUID(), entryIds: entries.map(({ id }) => id), locale: 'pt-BR' };
  return {
    company,
    request,
    messages,
    sendReminder: () => callFunctionAs(company.manager, 'sendReminder', request, { mailTransport }),
    listRemindedReferences: async () =>
      (await company.list('financeEntries'))
        .filter(({ reminderAt }) => reminderAt)
        .map(({ reference }) => reference)
        .sort(),
  };
}

test('the customer gets a statement of the open balances', async () => {
  const { sendReminder, messages } = await setUpReminder();
  await sendReminder();
  expect(messages).toMatchObject([
    {
      recipients: ['contas@aurora.test'],
      subject: 'Lembrete de pagamento · Serra Azul Cargas',
      attachments: [],
    },
  ]);
  expect(messages[0].text).toMatch(/L-1021.*R\$\s600,00\n.*L-1022.*R\$\s1\.000,00\n\nTotal: R\$\s1\.600,00/);
});

test('an accepted message marks the entries that it lists', async () => {
  const { sendReminder, listRemindedReferences } = await setUpReminder();
  await sendReminder();
  expect(await listRemindedReferences()).toEqual(['L-1021', 'L-1022']);
});

test('with a Pix key, the message has the code and its QR image for the total', async () => {
  const { sendReminder, messages } = await setUpReminder({ companyFields: { pixKey: PIX_KEY } });
  await sendReminder();
  const [{ text, html, attachments }] = messages;
  const [payload] = /^000201.*$/m.exec(text);
  expect(getPixPayloadInfo(payload)).toMatchObject({ key: PIX_KEY.value, amount: 1600 });
  expect(html).toContain(`src="cid:${attachments[0].cid}"`);
  expect(attachments[0].content.equals(await toBuffer(payload, { scale: 8 }))).toBe(true);
});

test('a refused message reports the reason and marks nothing', async () => {
  const { sendReminder, listRemindedReferences } = await setUpReminder({
    beforeAccept: () => Promise.reject(new Error('Mailbox full')),
  });
  await expect(sendReminder()).rejects.toMatchObject({
    code: 'common.mailFailed',
    params: { reason: expect.stringContaining('Mailbox full') },
  });
  expect(await listRemindedReferences()).toEqual([]);
});

test('a retry after a refusal sends the message', async () => {
  const beforeAccept = jest.fn().mockRejectedValueOnce(new Error('Try later'));
  const { sendReminder, messages } = await setUpReminder({ beforeAccept });
  await expect(sendReminder()).rejects.toThrow();
  await sendReminder();
  expect(messages).toHaveLength(1);
});

test('a retry after a lost reply sends no second message', async () => {
  const { sendReminder, messages } = await setUpReminder();
  await sendReminder();
  await sendReminder();
  expect(messages).toHaveLength(1);
});

test('a retry while the mail server is still replying sends no second message', async () => {
  const beforeAccept = jest.fn();
  const { sendReminder, messages } = await setUpReminder({ beforeAccept });
  beforeAccept.mockImplementationOnce(() =>
    expect(sendReminder()).rejects.toMatchObject({ code: 'common.timeout' }),
  );
  await sendReminder();
  expect(messages).toHaveLength(1);
});

test('names stay text in the headers and the HTML', async () => {
  const { sendReminder, messages } = await setUpReminder({
    companyFields: { name: 'Serra "Azul"\r\nBcc: other@example.test' },
    customerFields: { name: '<b>Aurora</b> & Filhos' },
  });
  await sendReminder();
  const [{ recipients, headers, html }] = messages;
  expect(recipients).toEqual(['contas@aurora.test']);
  expect(headers.has('bcc')).toBe(false);
  expect(html).toContain('&lt;b&gt;Aurora&lt;/b&gt; &amp; Filhos');
});

test('a customer without an e-mail address is reported', async () => {
  const { sendReminder } = await setUpReminder({ customerFields: { email: '' } });
  await expect(sendReminder()).rejects.toMatchObject({ code: 'finance.noCustomerEmail' });
});

test('a statement never holds another customer’s entry', async () => {
  const { company, request, sendReminder } = await setUpReminder();
  request.entryIds.push((await company.add('financeEntries', { customerId: 'other' })).id);
  await expect(sendReminder()).rejects.toMatchObject({ code: 'finance.mixedParties' });
});

test('markReminded marks the open entries and skips a paid one', async () => {
  const { company, request, listRemindedReferences } = await setUpReminder();
  await callFunctionAs(company.manager, 'markReminded', request);
  expect(await listRemindedReferences()).toEqual(['L-1021', 'L-1022']);
});

test('markReminded refuses a dispatcher', async () => {
  const { company, request } = await setUpReminder();
  await expect(
    callFunctionAs(await company.addUser('dispatcher'), 'markReminded', request),
  ).rejects.toMatchObject({ code: 'common.permissionDenied' });
});

test('markReminded marks no entry of another company', async () => {
  const { request, listRemindedReferences } = await setUpReminder();
  const otherCompany = await TestCompany.create();
  await expect(callFunctionAs(otherCompany.manager, 'markReminded', request)).rejects.toMatchObject({
    code: 'common.notFound',
  });
  expect(await listRemindedReferences()).toEqual([]);
});
