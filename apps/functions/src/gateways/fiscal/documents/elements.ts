import { type Address, type Company, type FiscalSettingsFields, toFiscalText } from '@eixo/domain';

import type { DocumentIdentity } from '../FiscalGateway';
import type { XmlElement } from '../xml';

export const APPLICATION_VERSION = 'Eixo 1.0';
export const NORMAL_EMISSION = '1';
export const KILOGRAM_UNIT = '01';

export interface DocumentContext extends DocumentIdentity {
  settings: FiscalSettingsFields;
  accessKey: string;
  /** The eight digits of `accessKey` that keep it from being guessed. */
  randomCode: string;
}

export interface DocumentBody {
  elements: XmlElement;
  totalCents: number;
}

/** Narrows a value that the document's field check has already required. */
export function requireValue<Value>(value: Value | null | undefined, name: string): Value {
  if (value === null || value === undefined) throw new Error(`${name} is absent after the field check`);
  return value;
}

export function formatCents(cents: number): string {
  return (cents / 100).toFixed(2);
}

export function isCpf(taxId: string): boolean {
  return taxId.length === 11;
}

export function buildTaxId(taxId: string): XmlElement {
  return isCpf(taxId) ? { CPF: taxId } : { CNPJ: taxId };
}

export function buildAddress(address: Address): XmlElement {
  return {
    xLgr: toFiscalText(address.street),
    nro: toFiscalText(address.number) || 'S/N',
    xBairro: toFiscalText(address.district),
    cMun: address.cityCode,
    xMun: toFiscalText(address.cityName),
    CEP: address.postalCode || undefined,
    UF: address.state,
  };
}

export function buildIssuer(company: Company, settings: FiscalSettingsFields): XmlElement {
  return {
    CNPJ: company.taxId,
    IE: settings.stateRegistration,
    xNome: toFiscalText(settings.legalName),
    enderEmit: buildAddress(settings.address),
  };
}

export function buildTechnicalContact(settings: FiscalSettingsFields): XmlElement | undefined {
  if (settings.technicalContactTaxId === '') return undefined;
  return {
    CNPJ: settings.technicalContactTaxId,
    xContato: toFiscalText(settings.technicalContactName),
    email: settings.technicalContactEmail,
    fone: settings.technicalContactPhone,
  };
}
