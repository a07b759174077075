import {
  formatAccessKey,
  formatTaxId,
  type Html,
  html,
  type HtmlValue,
  type ManifestPrintout,
} from '@eixo/domain';

import { renderQrCode } from './barcodes';
import {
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

const FIRST_PAGE_DOCUMENT_COUNT = 20;
const PAGE_DOCUMENT_COUNT = 40;
const TONNE_UNIT_CODE = '02';

/** The DAMDFE for road freight, in A4 portrait. */
export function renderDamdfe(printout: ManifestPrintout): Html {
  const documentPages = paginateItems(printout.documents, FIRST_PAGE_DOCUMENT_COUNT, PAGE_DOCUMENT_COUNT);
  const pages = documentPages.map((documents, index): HtmlValue => {
    const header = renderHeader(printout, `${index + 1}/${documentPages.length}`);
    if (index > 0) return [header, renderDocuments(documents)];
    return [header, renderRoadDetails(printout), renderDocuments(documents), renderNotes(printout)];
  });
  return renderPages(`DAMDFE ${printout.number}`, printout, pages);
}

function renderHeader(printout: ManifestPrintout, pageLabel: string): Html[] {
  return [
    renderRow(
      renderColumn(68, renderIssuer(printout)),
      renderColumn(
        94,
        renderCentered(
          html`<div class="large">DAMDFE</div>
            Documento Auxiliar de Manifesto Eletrônico de Documentos Fiscais`,
        ),
        renderAccessKey(printout),
      ),
      renderColumn(34, renderCentered(renderQrCode(printout.qrCodeUrl))),
    ),
    renderRow(
      renderIdentification(printout, pageLabel),
      renderField('UF carreg.', printout.originState, 3),
      renderField('UF descarreg.', printout.destinationState, 3),
    ),
    renderRow(
      renderProtocol(printout),
      renderCentered('Consulte em https://dfe-portal.svrs.rs.gov.br/mdfe/consulta'),
    ),
  ];
}

function renderRoadDetails(printout: ManifestPrintout): Html[] {
  const { documents, weight, weightUnit, vehicles, drivers, insurances } = printout;
  const countDocuments = (type: string): number =>
    documents.filter((document) => document.type === type).length;
  return [
    renderHeading('Modal rodoviário de carga'),
    renderRow(
      renderField('Qtd. CT-e', countDocuments('CT-e')),
      renderField('Qtd. NF-e', countDocuments('NF-e')),
      renderField(
        `Peso total (${weightUnit === TONNE_UNIT_CODE ? 't' : 'kg'})`,
        formatXmlDecimal(weight, 4, 0),
      ),
      renderField('RNTRC do emitente', printout.rntrc),
      renderField('CIOT', printout.ciotCodes.join(', ')),
      renderField('UF de percurso', printout.crossedStates.join(', ')),
    ),
    renderRow(renderHeading('Veículo'), renderHeading('Condutor')),
    renderRow(
      renderTable(
        ['Placa', 'RNTRC'],
        vehicles.map(({ plate, rntrc }) => [plate, rntrc]),
      ),
      renderTable(
        ['CPF', 'Nome'],
        drivers.map(({ taxId, name }) => [formatTaxId(taxId), name]),
      ),
    ),
    renderHeading('Seguro da carga'),
    renderTable(
      ['Seguradora', 'Apólice', 'Averbação'],
      insurances.map(({ insurer, policy, endorsements }) => [insurer, policy, endorsements.join(', ')]),
    ),
  ];
}

function renderDocuments(documents: ManifestPrintout['documents']): Html[] {
  return [
    renderHeading('Informações da composição da carga'),
    renderTable(
      ['Documento', 'Chave de acesso', 'Município de descarregamento'],
      documents.map(({ type, accessKey, city }) => [type, formatAccessKey(accessKey), city]),
    ),
  ];
}
