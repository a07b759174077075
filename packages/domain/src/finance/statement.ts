import { type CalendarDate, createFormatter, type Html, html, type Locale, renderDocument } from '../core';
import type { Company } from '../team/schemas';
import { getOpenBalanceCents, sumOpenBalanceCents } from './entries';
import { buildPixPayload } from './pix';
import type { FinanceEntry } from './schemas';

/** The server writes the e-mail, so these texts cannot live in the app's translations. */
const ENGLISH_TEXTS = {
  title: 'Statement',
  subject: 'Payment reminder',
  greeting: 'Hello',
  introduction: 'These amounts are open in our records.',
  item: 'Item',
  untitledItem: 'Transport services',
  dueDate: 'Due',
  overdue: 'overdue',
  balance: 'Open balance',
  total: 'Total',
  pixTitle: 'Pay by Pix',
  pixInstruction: 'Copy and paste this code into your bank’s app:',
  pixQrCode: 'Pix QR code',
  closing: 'If you have already paid, please disregard this message.',
};

const TEXTS: Record<Locale, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  'pt-BR': {
    title: 'Extrato',
    subject: 'Lembrete de pagamento',
    greeting: 'Olá',
    introduction: 'Constam em aberto os valores abaixo.',
    item: 'Item',
    untitledItem: 'Serviços de transporte',
    dueDate: 'Vencimento',
    overdue: 'em atraso',
    balance: 'Saldo em aberto',
    total: 'Total',
    pixTitle: 'Pague com Pix',
    pixInstruction: 'Copie e cole este código no app do seu banco:',
    pixQrCode: 'QR code do Pix',
    closing: 'Se você já pagou, por favor desconsidere esta mensagem.',
  },
};

/** The `cid` of the attachment from which a statement's `html` shows the Pix QR code. */
export const PIX_QR_CONTENT_ID = 'pix-qr-code';

interface StatementSource {
  company: Company;
  partyName: string;
  entries: readonly FinanceEntry[];
  today: CalendarDate;
  locale: Locale;
}

export interface CustomerStatement {
  subject: string;
  /** The e-mail's plain part, and the text for the share sheet. */
  text: string;
  html: Html;
  /** For the total. `null` when the company has no Pix key. */
  pixPayload: string | null;
}

export function buildCustomerStatement({
  company,
  partyName,
  entries,
  today,
  locale,
}: StatementSource): CustomerStatement {
  const texts = TEXTS[locale];
  const { formatMoney, formatDate } = createFormatter(locale, company.timeZone);
  const totalCents = sumOpenBalanceCents(entries);
  const total = formatMoney(totalCents);
  const pixPayload = buildPixPayload(company, totalCents, entries.length === 1 ? entries[0]?.reference : '');
  const greeting = `${texts.greeting}, ${partyName}.`;
  const lines = entries.map((entry) => ({
    item: [entry.reference, entry.description].filter(Boolean).join(' · ') || texts.untitledItem,
    dueDate: formatDate(entry.dueDate) + (entry.dueDate < today ? ` (${texts.overdue})` : ''),
    balance: formatMoney(getOpenBalanceCents(entry)),
  }));

  const paragraphs = [
    `${greeting} ${texts.introduction}`,
    lines
      .map(({ item, dueDate, balance }) => `• ${item} · ${texts.dueDate} ${dueDate}: ${balance}`)
      .join('\n'),
    `${texts.total}: ${total}`,
    pixPayload && `${texts.pixTitle}. ${texts.pixInstruction}\n${pixPayload}`,
    texts.closing,
    company.name,
  ];
  const body = html`
    <p>${greeting} ${texts.introduction}</p>
    <table>
      <tr>
        <th>${texts.item}</th>
        <th>${texts.dueDate}</th>
        <th class="amount">${texts.balance}</th>
      </tr>
      ${lines.map(
        ({ item, dueDate, balance }) =>
          html`<tr>
            <td>${item}</td>
            <td>${dueDate}</td>
            <td class="amount">${balance}</td>
          </tr>`,
      )}
      <tr class="total">
        <td colspan="2">${texts.total}</td>
        <td class="amount">${total}</td>
      </tr>
    </table>
    ${
      pixPayload &&
      html`<h2>${texts.pixTitle}</h2>
        <img src="cid:${PIX_QR_CONTENT_ID}" alt="${texts.pixQrCode}" width="200" height="200" />
        <p class="muted">${texts.pixInstruction}</p>
        <p class="code">${pixPayload}</p>`
    }
    <p class="muted">${texts.closing}</p>
  `;

  return {
    subject: `${texts.subject} · ${company.name}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: renderDocument({ locale, company, title: texts.title, subtitle: formatDate(today), body }),
    pixPayload,
  };
}
