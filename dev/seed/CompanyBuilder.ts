import { addCalendarDays, type CalendarDate, type NumberedCollection, type RecordOf } from '@eixo/domain';
import { Faker, base } from '@faker-js/faker';

import { type BuildableCollection, buildRecord, getRelativeDate } from './recordBuilders';
import type { RecordSet } from './writeRecords';

/** Collects one company's generated records. The same `seed` gives the same records on the same day. */
export class CompanyBuilder {
  readonly records: RecordSet = {};
  readonly random: Faker;
  readonly lastNumbers: Record<NumberedCollection | 'invoices', number> = {
    quotes: 0,
    loads: 0,
    trips: 0,
    invoices: 100,
  };
  private readonly today = getRelativeDate();

  constructor(
    readonly companyId: string,
    seed: number,
  ) {
    this.random = new Faker({ locale: base, seed });
  }

  /** Adds a record created `dayOffset` days from today. */
  add<C extends BuildableCollection>(
    collection: C,
    dayOffset: number,
    fields: Partial<RecordOf<C>>,
  ): RecordOf<C> {
    const metadata = { id: this.createId(), createdAt: this.getInstant(dayOffset) };
    const record = buildRecord(collection, this.companyId, { ...metadata, ...fields });
    ((this.records[collection] ??= []) as RecordOf<C>[]).push(record);
    return record;
  }

  createId(): string {
    return `${this.random.string.alphanumeric(20)}-${this.companyId}`;
  }

  getDate(dayOffset: number): CalendarDate {
    return addCalendarDays(this.today, dayOffset);
  }

  /** Noon in São Paulo on that day, but never within the last hour or in the future. */
  getInstant(dayOffset: number): string {
    return new Date(
      Math.min(Date.parse(`${this.getDate(dayOffset)}T15:00:00Z`), Date.now() - 3_600_000),
    ).toISOString();
  }

  allocateNumber(sequence: keyof CompanyBuilder['lastNumbers']): number {
    return ++this.lastNumbers[sequence];
  }

  pickInteger(min: number, max: number): number {
    return this.random.number.int({ min, max });
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return this.random.helpers.arrayElement(items);
  }

  pickBoolean(probability: number): boolean {
    return this.random.datatype.boolean(probability);
  }
}
