import {
  applyTaxRate,
  calculateTransportTaxes,
  findIcmsRate,
  type FiscalSettingsFields,
  type StatePair,
  type TaxAmount,
  type TransportTaxes,
} from '@eixo/domain';

import type { XmlElement } from '../xml';
import { type DocumentBody, formatCents, requireValue } from './elements';

const SIMPLES_ICMS = { ICMSSN: { CST: '90', indSN: '1' } };
const FULLY_TAXED_CLASS = { CST: '000', cClassTrib: '000001' };

/** The content of a CT-e's `imp`, and the document's total. Technical note 2026.005 assigns each regime its groups. */
export function buildTaxes(
  serviceCents: number,
  settings: FiscalSettingsFields,
  states: StatePair,
): DocumentBody {
  if (settings.taxRegime === 'simples') return buildSimplesTaxes(serviceCents, settings);

  const isNormalRegime = settings.taxRegime === 'normal';
  const taxes = calculateTransportTaxes(serviceCents, {
    icmsPct: requireValue(
      isNormalRegime ? findIcmsRate(settings, states) : settings.simplesIcmsPct,
      'ICMS rate',
    ),
    ibsStatePct: requireValue(settings.ibsStatePct, 'ibsStatePct'),
    ibsCityPct: requireValue(settings.ibsCityPct, 'ibsCityPct'),
    cbsPct: requireValue(settings.cbsPct, 'cbsPct'),
  });
  const elements = {
    ICMS: isNormalRegime
      ? buildIcms(taxes.icms, serviceCents, states.originState === settings.address.state)
      : SIMPLES_ICMS,
    IBSCBS: { ...FULLY_TAXED_CLASS, gIBSCBS: buildIbsCbs(taxes) },
    vTotDFe: formatCents(taxes.totalCents),
  };
  return { elements, totalCents: taxes.totalCents };
}

/** IBS and CBS are paid in the DAS, so they are stated but not added to the total. */
function buildSimplesTaxes(serviceCents: number, settings: FiscalSettingsFields): DocumentBody {
  const ibs = applyTaxRate(serviceCents, requireValue(settings.simplesIbsPct, 'simplesIbsPct'));
  const cbs = applyTaxRate(serviceCents, requireValue(settings.simplesCbsPct, 'simplesCbsPct'));
  const elements = {
    ICMS: SIMPLES_ICMS,
    IBSCBS: {
      ...FULLY_TAXED_CLASS,
      gTribSN: { ...buildTaxGroup('IBSSN', ibs), ...buildTaxGroup('CBSSN', cbs) },
    },
    vTotDFe: formatCents(serviceCents),
  };
  return { elements, totalCents: serviceCents };
}

/** ICMS is owed to the state where the service starts. */
function buildIcms(icms: TaxAmount, baseCents: number, startsInIssuerState: boolean): XmlElement {
  if (icms.ratePct === 0) return { ICMS45: { CST: '40' } };
  const [base, rate, amount] = [
    formatCents(baseCents),
    icms.ratePct.toFixed(2),
    formatCents(icms.amountCents),
  ];
  return startsInIssuerState
    ? { ICMS00: { CST: '00', vBC: base, pICMS: rate, vICMS: amount } }
    : { ICMSOutraUF: { CST: '90', vBCOutraUF: base, pICMSOutraUF: rate, vICMSOutraUF: amount } };
}

function buildIbsCbs({ ibsCbsBaseCents, ibsState, ibsCity, cbs }: TransportTaxes): XmlElement {
  return {
    vBC: formatCents(ibsCbsBaseCents),
    ...buildTaxGroup('IBSUF', ibsState),
    ...buildTaxGroup('IBSMun', ibsCity),
    vIBS: formatCents(ibsState.amountCents + ibsCity.amountCents),
    ...buildTaxGroup('CBS', cbs),
  };
}

/** For the `name` CBS, a `gCBS` that holds `pCBS` and `vCBS`. */
function buildTaxGroup(name: string, { ratePct, amountCents }: TaxAmount): XmlElement {
  return { [`g${name}`]: { [`p${name}`]: ratePct.toFixed(4), [`v${name}`]: formatCents(amountCents) } };
}
