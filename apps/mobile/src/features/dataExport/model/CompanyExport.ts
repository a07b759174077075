import { COLLECTION_NAMES, type CollectionName, type Locale, type RecordOf } from '@eixo/domain';
import type { Bytes } from 'firebase/firestore/lite';

import type { Workspace } from '@/shared/session';
import { ZipArchive } from '@/shared/zip';

import { readRecordPages } from '../api/readRecordPages';
import { openTable } from './openTable';

/** An archive is held in memory until it is shared. */
const MAX_ARCHIVE_BYTES = 100_000_000;

const TABLE_COLLECTIONS = COLLECTION_NAMES.filter(
  (name) => name !== 'photos' && name !== 'taxDocumentContents',
);

export interface ExportOptions {
  /** Decides the CSV delimiter and decimal separator. */
  locale: Locale;
  /** Aborting rejects `run` before the next page is stored. */
  signal: AbortSignal;
  maxArchiveBytes?: number;
  /** `progress` is the fraction of collections that are complete. */
  onProgress(status: { recordCount: number; progress: number }): void;
  /** `partNumber` starts at 1. XML files and photos continue into further archives. */
  onArchive(bytes: Uint8Array, partNumber: number): Promise<void>;
}

/** One export of a manager's company: JSON and CSV per collection, XML files and photos. */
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
    for (const collection of TABLE_COLLECTIONS) await this.addCollection(collection);
    await this.addTaxDocumentContents();
    await this.addPhotos();
    await this.finishArchive();
  }

  private async addCollection(collection: CollectionName): Promise<void> {
    const table = openTable(this.archive, collection, this.options.locale);
    await this.readPages(collection, async (records) => table.appendRows(records));
    table.close();
  }

  /** The table follows the XML files, because an archive cannot be finished while an entry is open. */
  private async addTaxDocumentContents(): Promise<void> {
    const rows: Record<string, unknown>[] = [];
    await this.readPages('taxDocumentContents', async (contents) => {
      for (const { xml, ...fields } of contents) {
        rows.push(fields);
        await this.finishArchiveIfFull();
        this.archive.addText(`xml/${fields.id}.xml`, xml);
      }
    });
    const table = openTable(this.archive, 'taxDocumentContents', this.options.locale);
    table.appendRows(rows);
    table.close();
  }

  private async addPhotos(): Promise<void> {
    await this.readPages('photos', async (photos) => {
      for (const { id, parentCollection, parentId, jpeg } of photos) {
        await this.finishArchiveIfFull();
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

  private async finishArchiveIfFull(): Promise<void> {
    const { maxArchiveBytes = MAX_ARCHIVE_BYTES } = this.options;
    if (this.archive.byteCount >= maxArchiveBytes) await this.finishArchive();
  }

  private async finishArchive(): Promise<void> {
    const bytes = this.archive.finish();
    this.archive = new ZipArchive();
    await this.options.onArchive(bytes, this.partNumber++);
  }
}
