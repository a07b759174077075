import type * as z from 'zod';

import { conferenceSchema, photoSchema } from '../conferences/schemas';
import { countSchema, type RecordMetadata, recordSchema } from '../core';
import { customerSchema } from '../customers/schemas';
import { collectionNoteSchema, financeEntrySchema, paymentSchema } from '../finance/schemas';
import { taxDocumentContentSchema, taxDocumentSchema } from '../fiscal/schemas';
import { fiscalSettingsSchema } from '../sefaz/settings';
import {
  maintenancePlanSchema,
  plateReservationSchema,
  serviceRecordSchema,
  vehicleSchema,
} from '../fleet/schemas';
import { loadChargeSchema, loadSchema } from '../loads/schemas';
import { quoteSchema } from '../quotes/schemas';
import {
  auditEventSchema,
  companyRatesSchema,
  companySchema,
  deletionRequestSchema,
  invitationSchema,
  userSchema,
} from '../team/schemas';
import { aggregateBankAccountSchema, aggregateSchema, driverSchema, tripSchema } from '../trips/schemas';

/** Its `id` is `<companyId>_<collection>`. */
const counterSchema = recordSchema.extend({ lastNumber: countSchema });

export const COLLECTION_SCHEMAS = {
  companies: companySchema,
  companyRates: companyRatesSchema,
  users: userSchema,
  invitations: invitationSchema,
  deletionRequests: deletionRequestSchema,
  auditEvents: auditEventSchema,
  counters: counterSchema,
  customers: customerSchema,
  quotes: quoteSchema,
  loads: loadSchema,
  loadCharges: loadChargeSchema,
  taxDocuments: taxDocumentSchema,
  taxDocumentContents: taxDocumentContentSchema,
  fiscalSettings: fiscalSettingsSchema,
  trips: tripSchema,
  aggregates: aggregateSchema,
  aggregateBankAccounts: aggregateBankAccountSchema,
  drivers: driverSchema,
  conferences: conferenceSchema,
  photos: photoSchema,
  financeEntries: financeEntrySchema,
  payments: paymentSchema,
  collectionNotes: collectionNoteSchema,
  vehicles: vehicleSchema,
  plateReservations: plateReservationSchema,
  maintenancePlans: maintenancePlanSchema,
  serviceRecords: serviceRecordSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

type RecordTypes = { [C in CollectionName]: z.infer<(typeof COLLECTION_SCHEMAS)[C]> };

export type RecordOf<C extends CollectionName> = RecordTypes[C];

/** A record without the metadata that a transaction sets. */
export type RecordFields<C extends CollectionName> = Omit<RecordOf<C>, keyof RecordMetadata>;

export interface RecordPath {
  collection: CollectionName;
  id: string;
}

/** What remains of a deleted record, so that every cache learns of the deletion. */
export interface Tombstone extends Omit<RecordMetadata, 'createdAt'> {
  deletedAt: string;
}

export function isTombstone(document: object): document is Tombstone {
  return 'deletedAt' in document;
}
