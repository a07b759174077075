import {
  formatTaxId,
  getAccessKeyNumber,
  type Html,
  html,
  type HtmlValue,
  type PrintedParty,
  type PrintedTax,
  type TransportPrintout,
} from '@eixo/domain';

import { renderQrCode } from './barcodes';
import {
  formatPostalCode,
  formatXmlDecimal,
  paginateItems,
  renderAccessKey,
  renderCentered,
  renderColumn,
  renderField,
  renderHeading,
  renderIdentification,
  renderIssuer,
  renderNotes,
  renderPages,
  renderProtocol,
  renderRow,
  renderTable,
} from './layout';

const FIRST_PAGE_KEY_COUNT = 12;
const PAGE_KEY_COUNT = 80;

const DOCUMENT_TYPES: Record<string, string> = {
  0: 'Normal',
  1: 'Complemento de valores',
  3: 'Substituição',
};
const SERVICE_TYPES: Record<string, string> = { 0: 'Normal', 1: 'Subcontratação', 2: 'Redespacho' };
const PAYER_ROLES: Record<string, string> = {
  0: 'Remetente',
  1: 'Expedidor',
  2: 'Recebedor',
  3: 'Destinatário',
  4: 'Outros',
};
const QUANTITY_UNITS: Record<string, string> = { '00': 'm³', '01': 'kg', '02': 't', '03': 'un', '04': 'l' };
const ICMS_SITUATIONS: Record<string, string> = {
  '00': 'Tributação normal do ICMS',
  20: 'Redução da base de cálculo',
  40: 'ICMS isento',
  41: 'ICMS não tributado',
  51: 'ICMS diferido',
  60: 'Substituição tributária',
  90: 'ICMS outros',
};

function describeCode(names: Record<string, string>, code: string): string {
  return names[code] ?? code;
}

/** The DACTE in A4 portrait, as annex II of the CT-e 4.00 manual lays it out for road freight. */
export function renderDacte(printout: TransportPrintout): Html {
  const keyPages = paginateItems(printout.invoiceKeys, FIRST_PAGE_KEY_COUNT, PAGE_KEY_COUNT);
  const pages = keyPages.map((invoiceKeys, index): HtmlValue => {
    const header = renderHeader(printout, `${index + 1}/${keyPages.length}`);
    if (index > 0) return [header, renderInvoices(invoiceKeys)];
    return [
      renderReceiptStub(printout),
      header,
      renderParties(printout),
      renderCargo(printout),
      renderValues(printout),
      renderTaxes(printout),
      renderInvoices(invoiceKeys),
      renderNotes(printout),
      renderHeading('Informações específicas do modal rodoviário'),
      renderField('RNTRC da empresa', printout.rntrc),
      renderRow(
        renderField('Uso exclusivo do emissor do CT-e', '', 2),
        renderField('Reservado ao fisco', ''),
      ),
    ];
  });
  return renderPages(`DACTE ${printout.number}`, printout, pages);
}

function renderReceiptStub({ number, series }: TransportPrintout): Html {
  return html`<div class="stub">
    ${renderHeading(
      'Declaro que recebi os volumes deste conhecimento em perfeito estado, pelo que dou por cumprido o presente contrato de transporte',
    )}
    ${renderRow(
      renderColumn(3, renderField('Nome', ''), renderField('RG', '')),
      renderColumn(3, renderField('Assinatura / carimbo', '')),
      renderColumn(
        3,
        renderField('Término da prestação - data/hora', ''),
        renderField('Início da prestação - data/hora', ''),
      ),
      renderCentered(
        html`<div class="large">CT-e</div>
          Nº ${number}<br />Série ${series}`,
        2,
      ),
    )}
  </div>`;
}

function renderHeader(printout: TransportPrintout, pageLabel: string): Html {
  return renderRow(
    renderColumn(
      68,
      renderIssuer(printout),
      html`<div>
        ${renderRow(
          renderField('Tipo do CT-e', describeCode(DOCUMENT_TYPES, printout.documentType)),
          renderField('Tipo do serviço', describeCode(SERVICE_TYPES, printout.serviceType)),
          renderField('Tomador', describeCode(PAYER_ROLES, printout.payerRole)),
        )}
        ${renderField('CFOP - natureza da operação', `${printout.operationCode} - ${printout.operationName}`)}
      </div>`,
    ),
    renderColumn(
      128,
      renderRow(
        renderCentered(
          html`<div class="large">DACTE</div>
            Documento Auxiliar do Conhecimento de Transporte Eletrônico`,
          3,
        ),
        renderField('Modal', 'Rodoviário'),
      ),
      renderRow(renderIdentification(printout, pageLabel)),
      renderRow(
        renderColumn(
          94,
          renderAccessKey(printout),
          renderCentered(
            'Consulta de autenticidade no portal nacional do CT-e, no site da Sefaz Autorizadora, ou em http://www.cte.fazenda.gov.br/portal',
          ),
        ),
        renderColumn(34, renderCentered(renderQrCode(printout.qrCodeUrl))),
      ),
      renderProtocol(printout),
    ),
  );
}

function renderParty(label: string, party: PrintedParty): Html {
  const city = [party.city, party.state, party.country].filter(Boolean).join(' - ');
  return renderField(
    label,
    html`${party.name}
      <div class="details">
        Endereço: ${party.address}<br />
        Município: ${city} &emsp; CEP: ${formatPostalCode(party.postalCode)} &emsp; Fone: ${party.phone}<br />
        CNPJ/CPF: ${formatTaxId(party.taxId)} &emsp; Inscrição estadual: ${party.stateRegistration}
      </div>`,
  );
}

function renderParties({ origin, destination, sender, recipient, payer }: TransportPrintout): Html[] {
  return [
    renderRow(renderField('Início da prestação', origin), renderField('Término da prestação', destination)),
    renderRow(renderParty('Remetente', sender), renderParty('Destinatário', recipient)),
    renderParty('Tomador do serviço', payer),
  ];
}

function renderCargo({ product, cargoValue, quantities }: TransportPrintout): Html {
  return renderRow(
    renderField('Produto predominante', product, 3),
    quantities.map(({ name, unit, amount }) =>
      renderField(`${name} (${describeCode(QUANTITY_UNITS, unit)})`, formatXmlDecimal(amount, 4, 0)),
    ),
    renderField('Valor total da carga', formatXmlDecimal(cargoValue)),
  );
}

function renderValues({ components, serviceValue, receivableValue }: TransportPrintout): Html[] {
  return [
    renderHeading('Componentes do valor da prestação de serviço'),
    renderRow(
      renderColumn(
        3,
        renderTable(
          ['Nome', 'Valor'],
          components.map(({ name, amount }) => [name, formatXmlDecimal(amount)]),
        ),
      ),
      renderColumn(
        1,
        renderField('Valor total da prestação do serviço', formatXmlDecimal(serviceValue)),
        renderField('Valor a receber', formatXmlDecimal(receivableValue)),
      ),
    ),
  ];
}

function renderReformTax(name: string, { rate, amount }: PrintedTax): Html {
  return renderField(`${name} (${formatXmlDecimal(rate, 4)}%)`, formatXmlDecimal(amount));
}

function renderTaxes({ icms, reformTaxes, simplesTaxes, documentTotal }: TransportPrintout): HtmlValue {
  const situation = icms.isSimplesNacional
    ? 'Simples Nacional'
    : describeCode(ICMS_SITUATIONS, icms.situation);
  return [
    renderHeading('Informações relativas ao imposto'),
    renderRow(
      renderField('Classificação tributária do serviço', `${icms.situation} - ${situation}`, 2),
      renderField('Base de cálculo', formatXmlDecimal(icms.base)),
      renderField('Alíquota do ICMS', formatXmlDecimal(icms.rate)),
      renderField('Valor do ICMS', formatXmlDecimal(icms.amount)),
      renderField('% red. BC. calc.', formatXmlDecimal(icms.baseReduction)),
    ),
    reformTaxes &&
      renderRow(
        renderField('Base de cálculo do IBS e da CBS', formatXmlDecimal(reformTaxes.base)),
        renderReformTax('IBS estadual', reformTaxes.stateIbs),
        renderReformTax('IBS municipal', reformTaxes.cityIbs),
        renderReformTax('CBS', reformTaxes.cbs),
        renderField('Valor total do documento', formatXmlDecimal(documentTotal)),
      ),
    simplesTaxes &&
      renderRow(
        renderReformTax('IBS no Simples Nacional', simplesTaxes.ibs),
        renderReformTax('CBS no Simples Nacional', simplesTaxes.cbs),
        renderField('Valor total do documento', formatXmlDecimal(documentTotal)),
      ),
  ];
}

function renderInvoices(invoiceKeys: string[]): Html[] {
  const rows = invoiceKeys.map((key) => ['NF-e', key, `${key.slice(22, 25)}/${getAccessKeyNumber(key)}`]);
  const columnSize = Math.ceil(rows.length / 2);
  const labels = ['Tp doc.', 'Chave de acesso', 'Série/nº'];
  return [
    renderHeading('Documentos originários'),
    renderRow(renderTable(labels, rows.slice(0, columnSize)), renderTable(labels, rows.slice(columnSize))),
  ];
}
