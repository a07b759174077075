import type { ErrorCode, ErrorParams } from '../core';
import type { Party } from '../loads/schemas';

export type InvoicePartyRole = 'sender' | 'recipient';

/** What a load needs of an NF-e. A figure that the invoice does not state is `null`. */
export interface Invoice {
  accessKey: string;
  number: number;
  valueCents: number | null;
  /** Gross weight. */
  weightKg: number | null;
  volumeCount: number | null;
  issuer: Party;
  recipient: Party;
  /** The goods travel from `recipient` to `issuer`, as on a return or a purchase from a farmer. */
  isInbound: boolean;
  /** The end of the journey that contracts the freight, when the invoice names one. */
  freightPayer: InvoicePartyRole | null;
  /** The name and NCM code of the most valuable item. */
  productName: string;
  productCode: string;
  isTestInvoice: boolean;
  /** It states a pickup or delivery address apart from its parties' own. */
  hasOtherAddress: boolean;
}

export interface InvoiceError {
  code: ErrorCode;
  params: ErrorParams;
}

/** A batch can give both invoices and errors. */
export interface ParsedInvoices {
  invoices: Invoice[];
  errors: InvoiceError[];
}
