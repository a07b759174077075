import type { Locale } from '@eixo/domain';
import Papa from 'papaparse';

/** `null` is an empty cell. */
export type CsvCell = string | number | null;

/** What Excel expects in each language. */
const CSV_FORMATS: Record<Locale, { delimiter: string; decimalSeparator: string }> = {
  en: { delimiter: ',', decimalSeparator: '.' },
  'pt-BR': { delimiter: ';', decimalSeparator: ',' },
};

/** Papa Parse's default pattern also matches a negative number, which must stay numeric. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@\t\r]/;

/** Without a byte order mark or a final line break, for a file that is written in parts. */
export function serializeCsvRows(rows: CsvCell[][], locale: Locale): string {
  const { delimiter, decimalSeparator } = CSV_FORMATS[locale];
  const textRows = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? String(cell).replace('.', decimalSeparator) : cell)),
  );
  return Papa.unparse(textRows, { delimiter, escapeFormulae: FORMULA_PATTERN });
}

/** A whole file. Its byte order mark makes Excel read it as UTF-8. */
export function serializeCsv(rows: CsvCell[][], locale: Locale): string {
  return Papa.BYTE_ORDER_MARK + serializeCsvRows(rows, locale);
}
