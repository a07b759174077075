import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { setTriggersEnabled } from '../triggers';
import { type GeneratedCompany, generateCompany } from './generateCompany';
import { buildTaxDocumentContents } from './taxDocumentContents';
import { createLogin, writeRecords } from './writeRecords';

export const DEMO_PASSWORD = 'eixo-demo';

export type DemoCompany = GeneratedCompany;

/** Stores `company` in the emulators, with each record last updated when it was created. */
export async function storeCompany(company: GeneratedCompany, password: string): Promise<void> {
  await Promise.all(Object.values(company.users).map((user) => createLogin(user, password)));
  // No user made these writes, so they need no history.
  await setTriggersEnabled(false);
  await writeRecords(company.records, ({ createdAt }) => Timestamp.fromDate(new Date(createdAt)));
  await setTriggersEnabled(true);
}

/** Six months of a small carrier. With `isUnique`, its id and logins differ from every other company's. */
export async function seedDemoCompany({ isUnique = false } = {}): Promise<DemoCompany> {
  const companyId = isUnique ? randomUUID().slice(0, 8) : 'demo';
  const emailDomain = isUnique ? `${companyId}.eixo.test` : 'eixo.test';
  const company = generateCompany({
    companyId,
    emailDomain,
    seed: 1,
    dayCount: 183,
    tripsPerDay: 1,
    truckCount: 6,
    customerCount: 8,
  });
  company.records.taxDocumentContents = buildTaxDocumentContents(company.records);
  await storeCompany(company, DEMO_PASSWORD);
  return company;
}
