import { randomUUID } from 'node:crypto';

import { acceptQuote, DomainError, rejectQuote, renewQuote } from '@eixo/domain';

import { callFunctionAs } from '../support/callFunctionAs';
import { getRelativeDate, TestCompany } from '../support/testCompany';
import { openWorkspace } from '../support/testPhone';

describe('expireQuotes', () => {
  test('expires the company’s open quotes that are past their validity, and no others', async () => {
    const [company, otherCompany] = await Promise.all([TestCompany.create(), TestCompany.create()]);
    const validUntil = getRelativeDate(-1);
    const quotes = await Promise.all([
      company.add('quotes', { status: 'draft', validUntil }),
      company.add('quotes', { status: 'sent', validUntil }),
      company.add('quotes', { status: 'sent', validUntil: getRelativeDate() }),
      company.add('quotes', { status: 'accepted', validUntil }),
      otherCompany.add('quotes', { status: 'sent', validUntil }),
    ]);

    await callFunctionAs(company.manager, 'expireQuotes', {});

    const storedQuotes = await Promise.all(quotes.map(({ id }) => company.read('quotes', id)));
    expect(storedQuotes.map(({ status }) => status)).toEqual([
      'expired',
      'expired',
      'sent',
      'accepted',
      'sent',
    ]);
  });

  test('refuses a dispatcher', async () => {
    const dispatcher = await (await TestCompany.create()).addUser('dispatcher');
    await expect(callFunctionAs(dispatcher, 'expireQuotes', {})).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });
});

describe('emailQuote', () => {
  async function createDraft(overrides = {}) {
    const company = await TestCompany.create();
    const quote = await company.add('quotes', { status: 'draft', ...overrides });
    const request = { messageId: randomUUID(), quoteId: quote.id, to: 'compras@aurora.test', locale: 'en' };
    const send = jest.fn();
    const emailAs = (user) => callFunctionAs(user, 'emailQuote', request, { mailTransport: { send } });
    return { company, quote, send, emailAs };
  }

  test('sends the quote in the company’s name and marks it sent', async () => {
    const { company, quote, send, emailAs } = await createDraft();
    await emailAs(company.manager);
    expect(send.mock.calls).toMatchObject([
      [
        {
          to: 'compras@aurora.test',
          senderName: 'Serra Azul Cargas',
          text: expect.stringContaining('3,070.00'),
        },
      ],
    ]);
    expect((await company.read('quotes', quote.id)).status).toBe('sent');
  });

  test('a retry after a lost reply sends no second message', async () => {
    const { company, send, emailAs } = await createDraft();
    await emailAs(company.manager);
    await emailAs(company.manager);
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('a failed send reports its reason and leaves the draft', async () => {
    const { company, quote, send, emailAs } = await createDraft();
    send.mockRejectedValue(new DomainError('common.mailFailed', { reason: 'Mailbox full' }));
    await expect(emailAs(company.manager)).rejects.toMatchObject({ params: { reason: 'Mailbox full' } });
    expect((await company.read('quotes', quote.id)).status).toBe('draft');
  });

  test('refuses an expired quote', async () => {
    const { company, emailAs } = await createDraft({ validUntil: getRelativeDate(-1) });
    await expect(emailAs(company.manager)).rejects.toMatchObject({ code: 'quotes.expired' });
  });

  test('refuses a dispatcher', async () => {
    const { company, emailAs } = await createDraft();
    await expect(emailAs(await company.addUser('dispatcher'))).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });

  test('does not find another company’s quote', async () => {
    const { emailAs } = await createDraft();
    await expect(emailAs((await TestCompany.create()).manager)).rejects.toMatchObject({
      code: 'common.notFound',
    });
  });
});

describe('through the rules', () => {
  async function createQuoteWithCustomer(overrides = {}) {
    const company = await TestCompany.create();
    const customer = await company.add('customers');
    const quote = await company.add('quotes', { customerId: customer.id, ...overrides });
    return { company, quote, workspace: await openWorkspace(company.manager) };
  }

  test('two managers who accept at once create one load', async () => {
    const { company, quote, workspace } = await createQuoteWithCustomer();
    const otherWorkspace = await openWorkspace(await company.addUser('manager'));

    const loadIds = await Promise.all(
      [workspace, otherWorkspace].map((phone) =>
        phone.write((transaction) => acceptQuote(transaction, quote.id, randomUUID())),
      ),
    );

    const [load, ...otherLoads] = await company.list('loads');
    expect(otherLoads).toEqual([]);
    expect(loadIds).toEqual([load.id, load.id]);
  });

  test.each([
    ['draft', renewQuote],
    ['rejected', rejectQuote],
  ])('an expired quote can become %s', async (status, changeQuote) => {
    const { company, quote, workspace } = await createQuoteWithCustomer({
      status: 'expired',
      validUntil: getRelativeDate(-3),
    });
    await workspace.write((transaction) => changeQuote(transaction, quote.id));
    expect((await company.read('quotes', quote.id)).status).toBe(status);
  });
});
