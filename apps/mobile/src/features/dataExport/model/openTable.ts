import { COLLECTION_SCHEMAS, type CollectionName, type Locale } from '@eixo/domain';

import { type CsvCell, serializeCsv, serializeCsvRows } from '@/shared/csv';
import type { ZipArchive } from '@/shared/zip';

interface TableWriter {
  appendRows(rows: Record<string, unknown>[]): void;
  close(): void;
}

/** Booleans, lists and nested objects become JSON text. */
function toCsvCell(value: unknown): CsvCell {
  if (value == null) return null;
  return typeof value === 'string' || typeof value === 'number' ? value : JSON.stringify(value);
}

/** Opens the JSON and the CSV file of `collection` in `archive`. */
export function openTable(archive: ZipArchive, collection: CollectionName, locale: Locale): TableWriter {
  const columns = Object.keys(COLLECTION_SCHEMAS[collection].shape).filter((column) => column !== 'xml');
  const json = archive.openTextEntry(`json/${collection}.json`);
  const csv = archive.openTextEntry(`csv/${collection}.csv`);
  let separator = '';

  json.append('[');
  csv.append(serializeCsv([columns], locale));
  return {
    appendRows(rows) {
      if (rows.length === 0) return;
      json.append(`${separator}\n${rows.map((row) => JSON.stringify(row)).join(',\n')}`);
      const csvRows = rows.map((row) => columns.map((column) => toCsvCell(row[column])));
      csv.append(`\r\n${serializeCsvRows(csvRows, locale)}`);
      separator = ',';
    },
    close() {
      json.append('\n]\n');
      json.close();
      csv.close();
    },
  };
}
