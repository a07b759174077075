import {
  type Company,
  type Conference,
  formatAccessKey,
  formatReference,
  type Formatter,
  getAccessKeyNumber,
  Html,
  html,
  type HtmlValue,
  isAccessKey,
  type Locale,
  renderDocument,
} from '@eixo/domain';
import type { TFunction } from 'i18next';

import { type InvoiceLine, listDifferences, listInvoiceLines } from '@/entities/conference/differences';
import { listConferenceFacts } from '@/entities/conference/facts';

interface ConferenceReport {
  conference: Conference;
  /** Base64 JPEGs. */
  photos: string[];
  company: Company;
  locale: Locale;
  formatter: Formatter;
  t: TFunction;
}

/** It translates nothing per row, since a check has up to 2,000 invoices. */
function renderInvoiceTable(t: TFunction, lines: InvoiceLine[]): Html {
  const malformedLabel = t('conferences.invoices.malformed');
  const stateLabels = t('conferences.invoices.states', { returnObjects: true });
  const rows = lines.map(
    ({ key, state }) =>
      html`<tr>
        <td>${isAccessKey(key) ? getAccessKeyNumber(key) : malformedLabel}</td>
        <td class="code">${formatAccessKey(key)}</td>
        <td>${stateLabels[state]}</td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>${t('conferences.invoices.columns.number')}</th>
        <th>${t('conferences.invoices.columns.key')}</th>
        <th>${t('conferences.invoices.columns.state')}</th>
      </tr>
    </thead>
    ${rows}
  </table>`;
}

function renderPhoto(jpegBase64: string): Html {
  // Only a double quote can end the attribute. Searching megabytes for it is faster than `html`'s regular expression.
  const source = new Html(`src="data:image/jpeg;base64,${jpegBase64.replaceAll('"', '&quot;')}"`);
  return html`<img ${source} style="max-width: 48%; max-height: 400px; margin: 0 1% 8px 0" />`;
}

export function renderConferenceReport({
  conference,
  photos,
  company,
  locale,
  formatter,
  t,
}: ConferenceReport): Html {
  const facts = [
    { label: t('conferences.detail.customer'), value: conference.customerName },
    { label: t('conferences.detail.result'), value: t(`conferences.results.${conference.result}`) },
    {
      label: t('conferences.volumes.counted'),
      value: t('conferences.detail.volumeRatio', {
        counted: conference.volumesCounted,
        expected: conference.volumesExpected,
      }),
    },
    ...listConferenceFacts(t, formatter, conference),
  ];
  const invoiceLines = listInvoiceLines(conference);
  const buildSection = (title: string, content: HtmlValue, isPresent: boolean): Html | null =>
    isPresent
      ? html`<h2>${title}</h2>
          ${content}`
      : null;

  return renderDocument({
    locale,
    company,
    title: t(`conferences.stages.${conference.stage}`),
    subtitle: formatReference('loads', conference.loadNumber),
    body: [
      html`<table>
        ${facts.map(
          ({ label, value }) =>
            html`<tr>
              <td class="muted">${label}</td>
              <td>${value}</td>
            </tr>`,
        )}
      </table>`,
      listDifferences(t, conference).map((sentence) => html`<p><strong>${sentence}</strong></p>`),
      buildSection(
        t('conferences.check.note'),
        html`<p class="note">${conference.note}</p>`,
        conference.note !== '',
      ),
      buildSection(
        t('conferences.invoices.title'),
        renderInvoiceTable(t, invoiceLines),
        invoiceLines.length > 0,
      ),
      buildSection(t('conferences.photos.title'), photos.map(renderPhoto), photos.length > 0),
    ],
  });
}
