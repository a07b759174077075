import type { RecordMetadata } from '../core';
import type { Load } from './schemas';

/** The fields of a draft with nothing filled in. */
export const EMPTY_LOAD: Omit<Load, keyof RecordMetadata | 'number'> = {
  status: 'draft',
  quoteId: null,
  customerId: null,
  customerName: '',
  description: '',
  origin: '',
  destination: '',
  volumeCount: null,
  weightKg: null,
  cargoValueCents: null,
  invoiceKeys: [],
  sender: null,
  recipient: null,
  productCode: '',
  trip: null,
  taxDocument: null,
  check: null,
};
