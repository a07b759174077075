import {
  type Address,
  type FiscalSettingsFields,
  type Load,
  normalizeIdentifier,
  normalizeSearchText,
  sumNumbers,
  toFiscalText,
} from '@eixo/domain';

import type { ManifestSubject } from '../FiscalGateway';
import { ENVIRONMENT_CODES, LAYOUTS } from '../layouts';
import { formatStateTime, getStateIbgeCode } from '../states';
import type { XmlElement } from '../xml';
import { buildRoadModal } from './buildRoadModal';
import {
  APPLICATION_VERSION,
  buildIssuer,
  buildTechnicalContact,
  type DocumentBody,
  type DocumentContext,
  formatCents,
  isCpf,
  KILOGRAM_UNIT,
  NORMAL_EMISSION,
  requireValue,
} from './elements';

const CARRIER_TYPES = { company: '1', individual: '2' } as const;

function getOrigin(load: Load): Address {
  return requireValue(load.sender, 'load.sender').address;
}

function getDestination(load: Load): Address {
  return requireValue(load.recipient, 'load.recipient').address;
}

function listDistinctCities(addresses: Address[]): Address[] {
  return [...new Map(addresses.map((address) => [address.cityCode, address])).values()];
}

/** The content of `infMDFe` for a carrier's road manifest. A manifest bills nothing, so its total is 0. */
export function buildManifest(subject: ManifestSubject, context: DocumentContext): DocumentBody {
  const { settings } = context;
  const loads = subject.loads.map(({ load }) => load);
  const mainLoad = loads.reduce((mostValuable, load) =>
    Number(load.cargoValueCents) > Number(mostValuable.cargoValueCents) ? load : mostValuable,
  );
  const sumField = (field: 'cargoValueCents' | 'weightKg'): number =>
    sumNumbers(loads.map((load) => requireValue(load[field], `load.${field}`)));

  const elements = {
    ide: buildIdentification(subject, context, mainLoad),
    emit: buildIssuer(subject.company, settings),
    infModal: { '@versaoModal': LAYOUTS.manifest.version, rodo: buildRoadModal(subject, context) },
    infDoc: { infMunDescarga: buildUnloadingCities(subject) },
    seg: buildInsurance(settings),
    prodPred: buildMainProduct(mainLoad, loads.length === 1),
    tot: {
      qCTe: loads.length,
      vCarga: formatCents(sumField('cargoValueCents')),
      cUnid: KILOGRAM_UNIT,
      qCarga: sumField('weightKg').toFixed(4),
    },
    infRespTec: buildTechnicalContact(settings),
  };
  return { elements, totalCents: 0 };
}

function buildIdentification(
  { trip, vehicle, aggregate, loads }: ManifestSubject,
  context: DocumentContext,
  mainLoad: Load,
): XmlElement {
  const issuerState = context.settings.address.state;
  const owner = vehicle.owned ? null : aggregate;
  return {
    cUF: getStateIbgeCode(issuerState),
    tpAmb: ENVIRONMENT_CODES[context.environment],
    tpEmit: '1', // A transport service provider
    tpTransp: owner ? CARRIER_TYPES[isCpf(owner.taxId) ? 'individual' : 'company'] : undefined,
    mod: LAYOUTS.manifest.model,
    serie: context.series,
    nMDF: context.number,
    cMDF: context.randomCode,
    cDV: context.accessKey.slice(-1),
    modal: '1', // Road
    dhEmi: formatStateTime(context.issuedAt, issuerState),
    tpEmis: NORMAL_EMISSION,
    procEmi: '0', // The taxpayer's own software
    verProc: APPLICATION_VERSION,
    UFIni: getOrigin(mainLoad).state,
    UFFim: getDestination(mainLoad).state,
    infMunCarrega: listDistinctCities(loads.map(({ load }) => getOrigin(load))).map((city) => ({
      cMunCarrega: city.cityCode,
      xMunCarrega: toFiscalText(city.cityName),
    })),
    infPercurso: trip.crossedStates.map((state) => ({ UFPer: state })),
  };
}

/** In the order of the stops that name them, since the manifest is closed in the last one. */
function buildUnloadingCities({ trip, loads }: ManifestSubject): XmlElement[] {
  const places = trip.stops.map(({ place }) => normalizeSearchText(place));
  const getStopIndex = ({ cityName }: Address): number =>
    places.map((place) => place.includes(normalizeSearchText(cityName))).lastIndexOf(true);
  const cities = listDistinctCities(loads.map(({ load }) => getDestination(load)));
  cities.sort((first, second) => getStopIndex(first) - getStopIndex(second));
  return cities.map((city) => ({
    cMunDescarga: city.cityCode,
    xMunDescarga: toFiscalText(city.cityName),
    infCTe: loads
      .filter(({ load }) => getDestination(load).cityCode === city.cityCode)
      .map(({ transportDocument }) => ({
        chCTe: requireValue(transportDocument?.accessKey, 'transportDocument.accessKey'),
      })),
  }));
}

function buildInsurance(settings: FiscalSettingsFields): XmlElement {
  return {
    infResp: { respSeg: '1' }, // The issuer holds the policy
    infSeg: { xSeg: toFiscalText(settings.insurerName, 30), CNPJ: settings.insurerTaxId },
    nApol: toFiscalText(settings.policyNumber),
    nAver: toFiscalText(settings.endorsementNumber),
  };
}

function buildMainProduct(load: Load, isFullTruckload: boolean): XmlElement {
  return {
    tpCarga: '05', // General cargo
    xProd: toFiscalText(load.description, 120),
    ...(isFullTruckload && {
      NCM: normalizeIdentifier(load.productCode),
      infLotacao: {
        infLocalCarrega: { CEP: getOrigin(load).postalCode },
        infLocalDescarrega: { CEP: getDestination(load).postalCode },
      },
    }),
  };
}
