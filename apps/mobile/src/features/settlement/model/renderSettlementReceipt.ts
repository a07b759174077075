import {
  type Aggregate,
  type Company,
  createFormatter,
  type FinanceEntry,
  formatReference,
  formatTaxId,
  getHistoryDate,
  getOpenBalanceCents,
  type Html,
  html,
  isOpenEntry,
  type Locale,
  renderDocument,
  type SettledTrip,
} from '@eixo/domain';
import type { TFunction } from 'i18next';

import { listSettlementLines } from './settlementLines';

export interface ReceiptSource {
  company: Company;
  trip: SettledTrip;
  aggregate: Aggregate | null;
  /** `null` for a zero balance. */
  balanceEntry: FinanceEntry | null;
  locale: Locale;
  t: TFunction;
}

export function renderSettlementReceipt(source: ReceiptSource): Html {
  const { company, trip, aggregate, balanceEntry, locale, t } = source;
  const { formatMoney, formatDate, formatDateTime } = createFormatter(locale, company.timeZone);
  const facts = [
    [t('finance.partyKinds.aggregate'), trip.aggregateName],
    [t('finance.receipt.taxId'), aggregate && formatTaxId(aggregate.taxId)],
    ['RNTRC', aggregate && aggregate.rntrc],
    [t('finance.fields.vehicle'), trip.vehiclePlate],
    [t('finance.receipt.route'), trip.stops.map((stop) => stop.place).join(' → ')],
    ['CIOT', trip.ciotCode],
  ] as const;

  // The aggregate signs this, so it must not state as paid what is still open.
  const paymentStatus =
    balanceEntry &&
    (isOpenEntry(balanceEntry)
      ? t('finance.receipt.open', {
          amount: formatMoney(getOpenBalanceCents(balanceEntry)),
          date: formatDate(balanceEntry.dueDate),
        })
      : t('finance.receipt.paid', {
          amount: formatMoney(balanceEntry.paidCents),
          date: formatDate(getHistoryDate(balanceEntry)),
        }));

  return renderDocument({
    locale,
    company,
    title: t('finance.settlement.receiptTitle'),
    subtitle: `${formatReference('trips', trip.number)} · ${formatDateTime(trip.settledAt)}`,
    body: html`
      <table>
        ${facts.map(([label, value]) =>
          value
            ? html`<tr>
                <td class="muted" width="25%">${label}</td>
                <td>${value}</td>
              </tr>`
            : null,
        )}
      </table>
      <h2>${t('finance.receipt.breakdown')}</h2>
      <table>
        ${listSettlementLines(trip, trip.settlement.deductions, t).map(
          ({ label, amountCents }) =>
            html`<tr>
              <td>${label}</td>
              <td class="amount">${formatMoney(amountCents)}</td>
            </tr>`,
        )}
        <tr class="total">
          <td>${t('finance.settlement.balance')}</td>
          <td class="amount">${formatMoney(trip.settlement.balanceCents)}</td>
        </tr>
      </table>
      <p>${paymentStatus}</p>
      <p style="width: 60%; margin: 72px auto 0; padding-top: 8px; border-top: 1px solid; text-align: center">
        ${trip.aggregateName}<br /><span class="muted">${t('finance.receipt.signature')}</span>
      </p>
    `,
  });
}
