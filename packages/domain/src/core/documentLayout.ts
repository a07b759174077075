import { lightPalette } from '@eixo/design-tokens';

import { Html, html, type HtmlValue } from './html';
import { formatTaxId } from './identifiers';
import type { Locale } from './text';

const { text, mutedText, border, accent, surfaceVariant } = lightPalette;

const STYLES = new Html(`
  @page { margin: 16mm; }
  body { max-width: 720px; margin: 0 auto; padding: 16px; font: 14px/1.45 -apple-system, Roboto, Arial, sans-serif; color: ${text}; background: #fff; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 22px; }
  h2 { margin: 24px 0 8px; font-size: 15px; }
  table { width: 100%; border-collapse: collapse; }
  tr, img { break-inside: avoid; }
  th, td { padding: 7px 8px; border-bottom: 1px solid ${border}; text-align: left; vertical-align: top; }
  th { font-size: 12px; color: ${mutedText}; background: ${surfaceVariant}; }
  .header td { padding: 0 0 12px; border-bottom: 3px solid ${accent}; }
  .muted { color: ${mutedText}; }
  .amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .total td { border-bottom: 0; font-size: 17px; font-weight: 700; }
  .code { font-family: Menlo, monospace; font-size: 12px; }
  .note { white-space: pre-wrap; }
`);

interface DocumentContent {
  locale: Locale;
  company: { name: string; taxId: string; city: string; phone: string; email: string };
  title: string;
  subtitle: string;
  /** May use `h2`, `table` and the classes `muted`, `amount`, `total`, `code` and `note`. */
  body: HtmlValue;
}

/** The company's letterhead around `body`, for PDFs and e-mail. */
export function renderDocument({ locale, company, title, subtitle, body }: DocumentContent): Html {
  const contacts = [company.city, company.phone, company.email].filter(Boolean).join(' · ');
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <table class="header">
          <tr>
            <td>
              <strong>${company.name}</strong>
              <div class="muted">${formatTaxId(company.taxId)}<br />${contacts}</div>
            </td>
            <td class="amount">
              <h1>${title}</h1>
              <div class="muted">${subtitle}</div>
            </td>
          </tr>
        </table>
        ${body}
      </body>
    </html>`;
}
