import {
  createFormatter,
  DEFAULT_TIME_ZONE,
  formatAccessKey,
  formatTaxId,
  Html,
  html,
  type HtmlValue,
  type PrintoutHeader,
} from '@eixo/domain';

import { renderBarcode } from './barcodes';

// The DACTE and DAMDFE are legal forms: always Portuguese, in black on white, whatever the app's language.

const STYLES = new Html(`
  @page { size: A4; margin: 7mm; }
  * { box-sizing: border-box; }
  body { margin: 0; font: 8pt/1.25 Arial, Helvetica, sans-serif; color: #000; background: #fff; overflow-wrap: anywhere; }
  .page { position: relative; padding: 1px; }
  .page + .page { break-before: page; }
  .row, .column { display: flex; flex: 1 1 0; min-width: 0; }
  .column { flex-direction: column; }
  .column > .row, .column > .box { flex: 1 1 auto; }
  .box { flex: 1 1 0; min-width: 0; min-height: 7.5mm; margin: -1px 0 0 -1px; padding: 0.5mm 1.2mm; border: 1px solid #000; }
  .centered { display: flex; flex-direction: column; align-items: center; justify-content: center; text-align: center; }
  .label { font-size: 5.5pt; font-weight: 400; text-transform: uppercase; }
  .value { font-weight: 700; }
  .details { font-weight: 400; }
  .large { font-size: 11pt; font-weight: 700; }
  .heading { min-height: 0; font-size: 6.5pt; font-weight: 700; text-align: center; text-transform: uppercase; }
  .notes { min-height: 16mm; }
  .stub { margin-bottom: 2.5mm; padding-bottom: 2.5mm; border-bottom: 1px dashed #000; }
  .mark { margin-top: 0.5mm; text-align: center; }
  .watermark { position: absolute; top: 140mm; left: 0; right: 0; font-size: 44pt; font-weight: 700; text-align: center; opacity: 0.15; transform: rotate(-25deg); }
  .barcode { display: block; width: 100%; max-width: 90mm; height: 15mm; margin: 1mm 0; }
  .qr-code { width: 30mm; height: 30mm; }
  table { width: 100%; border-collapse: collapse; font-size: 7pt; }
  th { text-align: left; }
  td { padding: 0.3mm 1mm 0.3mm 0; border-top: 1px dotted #000; }
`);

const { formatNumber } = createFormatter('pt-BR', DEFAULT_TIME_ZONE);

/** `3070.00` as `3.070,00`. */
export function formatXmlDecimal(text: string, maximumFractionDigits = 2, minimumFractionDigits = 2): string {
  return text === '' ? '' : formatNumber(Number(text), maximumFractionDigits, minimumFractionDigits);
}

/** Keeps the issuer's wall-clock time, which is the one that the XML states. */
function formatXmlDateTime(text: string): string {
  return text.replace(/^(\d{4})-(\d\d)-(\d\d)T(.{8}).*$/, '$3/$2/$1 $4');
}

export function formatPostalCode(text: string): string {
  return text.replace(/^(\d{5})(\d{3})$/, '$1-$2');
}

export function renderRow(...boxes: HtmlValue[]): Html {
  return html`<div class="row">${boxes}</div>`;
}

/** `widthShare` is the width relative to the other items of the row. */
export function renderColumn(widthShare: number, ...rows: HtmlValue[]): Html {
  return html`<div class="column" style="flex-grow: ${widthShare}">${rows}</div>`;
}

export function renderField(label: string, value: HtmlValue, widthShare = 1): Html {
  return html`<div class="box" style="flex-grow: ${widthShare}">
    <div class="label">${label}</div>
    <div class="value">${value}</div>
  </div>`;
}

export function renderCentered(content: HtmlValue, widthShare = 1): Html {
  return html`<div class="box centered" style="flex-grow: ${widthShare}">${content}</div>`;
}

export function renderHeading(text: string): Html {
  return html`<div class="box heading">${text}</div>`;
}

export function renderTable(labels: string[], rows: string[][]): Html {
  return html`<div class="box">
    <table>
      <tr>
        ${labels.map((label) => html`<th class="label">${label}</th>`)}
      </tr>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </table>
  </div>`;
}

export function renderIssuer({ issuer }: PrintoutHeader): Html {
  const lines = [
    issuer.address,
    [issuer.city, issuer.state, formatPostalCode(issuer.postalCode)].filter(Boolean).join(' - '),
    `CNPJ/CPF ${formatTaxId(issuer.taxId)}`,
    issuer.stateRegistration && `Inscrição estadual ${issuer.stateRegistration}`,
    issuer.phone && `Telefone ${issuer.phone}`,
  ];
  return renderCentered([
    html`<div class="large">${issuer.name}</div>`,
    lines.map((line) => html`<div>${line}</div>`),
  ]);
}

export function renderIdentification(printout: PrintoutHeader, pageLabel: string): Html[] {
  return [
    renderField('Modelo', printout.model, 2),
    renderField('Série', printout.series, 2),
    renderField('Número', printout.number, 4),
    renderField('FL', pageLabel, 2),
    renderField('Data e hora de emissão', formatXmlDateTime(printout.issuedAt), 7),
  ];
}

export function renderAccessKey({ accessKey }: PrintoutHeader): Html[] {
  return [
    renderCentered(renderBarcode(accessKey)),
    renderField('Chave de acesso', formatAccessKey(accessKey)),
  ];
}

/** The manual puts the mark of a test document in this box. Every sheet has it. */
export function renderProtocol({ protocol, authorizedAt, isTest, isCancelled }: PrintoutHeader): Html {
  return renderField('Protocolo de autorização de uso', [
    `${protocol} - ${formatXmlDateTime(authorizedAt)}`,
    isTest ? html`<div class="mark">EMITIDO EM AMBIENTE DE HOMOLOGAÇÃO – SEM VALOR FISCAL</div>` : null,
    isCancelled ? html`<div class="mark">DOCUMENTO CANCELADO</div>` : null,
  ]);
}

export function renderNotes({ notes }: PrintoutHeader): Html[] {
  return [renderHeading('Observações'), html`<div class="box notes">${notes}</div>`];
}

/** Splits `items` over pages, of which the first has less room. There is always a first page. */
export function paginateItems<Item>(items: Item[], firstPageSize: number, pageSize: number): Item[][] {
  const pages = [items.slice(0, firstPageSize)];
  for (let index = firstPageSize; index < items.length; index += pageSize)
    pages.push(items.slice(index, index + pageSize));
  return pages;
}

export function renderPages(
  title: string,
  { isTest, isCancelled }: PrintoutHeader,
  pages: HtmlValue[],
): Html {
  const watermark =
    isCancelled || isTest
      ? html`<div class="watermark">${isCancelled ? 'CANCELADO' : 'SEM VALOR FISCAL'}</div>`
      : null;
  return html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        ${pages.map((page) => html`<div class="page">${page}${watermark}</div>`)}
      </body>
    </html>`;
}
