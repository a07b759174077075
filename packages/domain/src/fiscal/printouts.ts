// What the DACTE and DAMDFE print. Each string is the authorized XML's text, or '' for an absent element.

export interface PrintedParty {
  name: string;
  taxId: string;
  stateRegistration: string;
  address: string;
  city: string;
  state: string;
  postalCode: string;
  country: string;
  phone: string;
}

export interface PrintoutHeader {
  accessKey: string;
  model: string;
  series: string;
  number: string;
  issuedAt: string;
  protocol: string;
  authorizedAt: string;
  qrCodeUrl: string;
  issuer: PrintedParty;
  rntrc: string;
  notes: string;
  isTest: boolean;
  /** The only value that is not in the authorized XML. */
  isCancelled: boolean;
}

export interface PrintedTax {
  rate: string;
  amount: string;
}

export interface TransportPrintout extends PrintoutHeader {
  kind: 'transport';
  documentType: string;
  serviceType: string;
  operationCode: string;
  operationName: string;
  origin: string;
  destination: string;
  sender: PrintedParty;
  recipient: PrintedParty;
  payer: PrintedParty;
  payerRole: string;
  product: string;
  cargoValue: string;
  quantities: { name: string; unit: string; amount: string }[];
  components: { name: string; amount: string }[];
  serviceValue: string;
  receivableValue: string;
  icms: PrintedTax & { situation: string; isSimplesNacional: boolean; base: string; baseReduction: string };
  /** `null` unless IBS and CBS are paid under the regular regime. */
  reformTaxes: { base: string; stateIbs: PrintedTax; cityIbs: PrintedTax; cbs: PrintedTax } | null;
  /** `null` unless IBS and CBS are paid under Simples Nacional. */
  simplesTaxes: { ibs: PrintedTax; cbs: PrintedTax } | null;
  documentTotal: string;
  invoiceKeys: string[];
}

/** It holds no freight price or payment data, since dispatchers receive it. */
export interface ManifestPrintout extends PrintoutHeader {
  kind: 'manifest';
  originState: string;
  destinationState: string;
  crossedStates: string[];
  weight: string;
  weightUnit: string;
  ciotCodes: string[];
  vehicles: { plate: string; rntrc: string }[];
  drivers: { name: string; taxId: string }[];
  insurances: { insurer: string; policy: string; endorsements: string[] }[];
  documents: { type: 'CT-e' | 'NF-e'; accessKey: string; city: string }[];
}

export type TaxDocumentPrintout = TransportPrintout | ManifestPrintout;
