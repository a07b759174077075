import {
  type Company,
  type Conference,
  formatAccessKey,
  formatReference,
  type Formatter,
  type Html,
  html,
  type Locale,
  renderDocument,
} from '@eixo/domain';
import type { TFunction } from 'i18next';

import { describeInvoice, listDifferences, listInvoiceLines } from '@/entities/conference/differences';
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
  const invoiceRows = listInvoiceLines(conference).map(
    ({ key, state }) =>
      html`<tr>
        <td>${describeInvoice(t, key)}</td>
        <td class="code">${formatAccessKey(key)}</td>
        <td>${t(`conferences.invoices.states.${state}`)}</td>
      </tr>`,
  );
  const images = photos.map(
    (jpegBase64) =>
      html`<img
        src="data:image/jpeg;base64,${jpegBase64}"
        style="max-width: 48%; max-height: 400px; margin: 0 1% 8px 0"
      />`,
  );
  const buildSection = (title: string, content: Html, isPresent: boolean): Html | null =>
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
        html`<table>
          ${invoiceRows}
        </table>`,
        invoiceRows.length > 0,
      ),
      buildSection(t('conferences.photos.title'), html`${images}`, images.length > 0),
    ],
  });
}
