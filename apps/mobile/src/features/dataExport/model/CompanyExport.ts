import {
  canRead,
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  type CollectionName,
  type Locale,
  type RecordOf,
} from '@eixo/domain';
import type { Bytes } from 'firebase/firestore';

import { type CsvCell, serializeCsv, serializeCsvRows } from '@/shared/csv';
import type { Workspace } from '@/shared/session';
import { ZipArchive } from '@/shared/zip';

import { readRecordPages } from '../api/readRecordPages';

/** An archive is held in memory until it is shared. */
const MAX_ARCHIVE_BYTES = 100_000_000;

export interface ExportOptions {
  /** Decides the CSV delimiter and decimal separator. */
  locale: Locale;
  /** Aborting rejects `run` before the next page is stored. */
  signal: AbortSignal;
  maxArchiveBytes?: number;
  /** `progress` is the fraction of collections that are complete. */
  onProgress(status: { recordCount: number; progress: number }): void;
  /** `partNumber` starts at 1. Only photos continue into further archives. */
  onArchive(bytes: Uint8Array, partNumber: number): Promise<void>;
}

/** One export of everything that the workspace's role reads: JSON and CSV per collection, XML files and photos. */
export class CompanyExport {
  private archive = new ZipArchive();
  private partNumber = 1;
  private recordCount = 0;
  private collectionCount = 0;

  constructor(
    private readonly workspace: Workspace,
    private readonly options: ExportOptions,
  ) {}

  async run(): Promise<void> {
    for (const collection of COLLECTION_NAMES) {
      if (collection !== 'photos' && canRead(this.workspace.role, collection))
        await this.addCollection(collection);
    }
    await this.addPhotos();
    await this.finishArchive();
  }

  private async addCollection(collection: CollectionName): Promise<void> {
    const { locale } = this.options;
    const columns = Object.keys(COLLECTION_SCHEMAS[collection].shape).filter((column) => column !== 'xml');
    const json = this.archive.openTextEntry(`json/${collection}.json`);
    const csv = this.archive.openTextEntry(`csv/${collection}.csv`);
    let separator = '';

    json.append('[');
    csv.append(serializeCsv([columns], locale));
    await this.readPages(collection, async (records) => {
      if (records.length === 0) return;
      const rows = records.map((record) => this.extractXml(record));
      json.append(`${separator}\n${rows.map((row) => JSON.stringify(row)).join(',\n')}`);
      const csvRows = rows.map((row) => columns.map((column) => toCsvCell(row[column])));
      csv.append(`\r\n${serializeCsvRows(csvRows, locale)}`);
      separator = ',';
    });
    json.append('\n]\n');
    json.close();
    csv.close();
  }

  /** Moves a tax document's XML into a file of its own, and returns the other fields. */
  private extractXml({ xml, ...fields }: Record<string, unknown>): Record<string, unknown> {
    if (typeof xml === 'string') this.archive.addText(`xml/${fields.id}.xml`, xml);
    return fields;
  }

  private async addPhotos(): Promise<void> {
    const { maxArchiveBytes = MAX_ARCHIVE_BYTES } = this.options;
    await this.readPages('photos', async (photos) => {
      for (const { id, parentCollection, parentId, jpeg } of photos) {
        if (this.archive.byteCount >= maxArchiveBytes) await this.finishArchive();
        // The client SDK wraps binary fields in `Bytes`.
        const bytes = (jpeg as unknown as Bytes).toUint8Array();
        this.archive.addBytes(`photos/${parentCollection}/${parentId}/${id}.jpg`, bytes);
      }
    });
  }

  private readPages<C extends CollectionName>(
    collection: C,
    handlePage: (records: RecordOf<C>[]) => Promise<void>,
  ): Promise<void> {
    const { signal, onProgress } = this.options;
    const progress = this.collectionCount++ / COLLECTION_NAMES.length;
    return readRecordPages(this.workspace, collection, async (records) => {
      if (signal.aborted) throw new Error(`The export was aborted while reading ${collection}.`);
      await handlePage(records);
      this.recordCount += records.length;
      onProgress({ recordCount: this.recordCount, progress });
    });
  }

  private async finishArchive(): Promise<void> {
    const bytes = this.archive.finish();
    this.archive = new ZipArchive();
    await this.options.onArchive(bytes, this.partNumber++);
  }
}

/** Booleans, lists and nested objects become JSON text. */
function toCsvCell(value: unknown): CsvCell {
  if (value == null) return null;
  return typeof value === 'string' || typeof value === 'number' ? value : JSON.stringify(value);
}
