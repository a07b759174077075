import { EMPTY_ADDRESS, type RecordMetadata } from '../core';
import type { Load, Party } from './schemas';

export const EMPTY_PARTY: Party = { name: '', taxId: '', stateRegistration: '', address: EMPTY_ADDRESS };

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
