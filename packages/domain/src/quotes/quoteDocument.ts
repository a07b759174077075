import * as z from 'zod';

import {
  createFormatter,
  emailSchema,
  formatReference,
  type Html,
  html,
  idSchema,
  type Locale,
  localeSchema,
  renderDocument,
} from '../core';
import { type FiscalSettings, toFiscalSettingsFields } from '../sefaz/settings';
import { addsIbsCbs } from '../sefaz/taxes';
import type { Company } from '../team/schemas';
import { calculateFreight } from './freight';
import type { Quote } from './schemas';

export const emailQuoteRequestSchema = z.object({
  /** Generated once per message, so that a retry after a lost reply sends no second one. */
  messageId: idSchema,
  quoteId: idSchema,
  to: emailSchema,
  locale: localeSchema,
});

const ENGLISH_LABELS = {
  title: 'Freight quote',
  customer: 'Customer',
  origin: 'Origin',
  destination: 'Destination',
  distance: 'Distance',
  weight: 'Weight',
  cargoValue: 'Cargo value',
  price: 'Price',
  distanceFreight: 'Freight by distance',
  weightFreight: 'Freight by weight',
  adValorem: 'Ad valorem',
  tolls: 'Tolls',
  fees: 'Fees',
  total: 'Total freight',
  validUntil: 'Valid until',
  addedTaxes: 'IBS and CBS are not included. They are added on the CT-e.',
};

const LABELS: Record<Locale, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  'pt-BR': {
    title: 'Cotação de frete',
    customer: 'Cliente',
    origin: 'Origem',
    destination: 'Destino',
    distance: 'Distância',
    weight: 'Peso',
    cargoValue: 'Valor da carga',
    price: 'Composição do frete',
    distanceFreight: 'Frete por distância',
    weightFreight: 'Frete peso',
    adValorem: 'Ad valorem',
    tolls: 'Pedágio',
    fees: 'Taxas',
    total: 'Total do frete',
    validUntil: 'Válida até',
    addedTaxes: 'IBS e CBS não estão inclusos e serão somados no CT-e.',
  },
};

/** The quote as the customer receives it, in a PDF or an e-mail. */
export function renderQuoteDocument(
  quote: Quote,
  company: Company,
  fiscalSettings: FiscalSettings | null,
  locale: Locale,
): { subject: string; text: string; html: Html } {
  const labels = LABELS[locale];
  const { formatDate, formatDistance, formatMoney, formatNumber } = createFormatter(locale, company.timeZone);
  const reference = formatReference('quotes', quote.number);
  const subject = `${labels.title} ${reference} · ${company.name}`;
  const breakdown = calculateFreight(quote);
  const total = formatMoney(quote.totalCents);
  const notes = addsIbsCbs(toFiscalSettingsFields(fiscalSettings)) ? [labels.addedTaxes] : [];

  const details: [label: string, value: string][] = [
    [labels.customer, quote.customerName],
    [labels.origin, quote.origin],
    [labels.destination, quote.destination],
    [labels.distance, formatDistance(quote.distanceKm)],
    [labels.weight, `${formatNumber(quote.weightKg)} kg`],
    [labels.cargoValue, formatMoney(quote.cargoValueCents)],
    [labels.validUntil, formatDate(quote.validUntil)],
  ];
  const amounts: [label: string, cents: number][] = [
    [labels.distanceFreight, breakdown.distanceCents],
    [labels.weightFreight, breakdown.weightCents],
    [`${labels.adValorem} ${formatNumber(quote.adValoremPct, 6)}%`, breakdown.adValoremCents],
    [labels.tolls, quote.tollsCents],
    [labels.fees, quote.feesCents],
  ];
  const prices = amounts
    .filter(([, cents]) => cents > 0)
    .map(([label, cents]) => [label, formatMoney(cents)] as const);

  const body = html`<h2>${labels.title}</h2>
    <table>
      ${details.map(
        ([label, value]) =>
          html`<tr>
            <td class="muted">${label}</td>
            <td>${value}</td>
          </tr>`,
      )}
    </table>
    <h2>${labels.price}</h2>
    <table>
      ${prices.map(
        ([label, amount]) =>
          html`<tr>
            <td>${label}</td>
            <td class="amount">${amount}</td>
          </tr>`,
      )}
      <tr class="total">
        <td>${labels.total}</td>
        <td class="amount">${total}</td>
      </tr>
    </table>
    ${notes.map((note) => html`<p class="muted">${note}</p>`)}`;
  const textLines = [...details, ...prices, [labels.total, total]].map(
    ([label, value]) => `${label}: ${value}`,
  );

  return {
    subject,
    text: [subject, '', ...textLines, ...notes].join('\n'),
    html: renderDocument({ locale, company, title: reference, subtitle: formatDate(quote.quoteDate), body }),
  };
}
