import Papa, { type ParseResult } from 'papaparse';

import type { DateOrder } from '@Domain/Time/dateFormatter';

import { CsvRow } from './csvRow';
import { ImportFileError } from './importFileError';
import { parseDateText } from './parseDateText';

interface CsvFormat<Column extends string = string> {
  /** A row that has all of these is the format's header. */
  requiredColumns: readonly Column[];
  optionalColumns: readonly Column[];
  /** Optional columns that hold dates. */
  dateColumns: readonly Column[];
}

export type RowOf<Format extends CsvFormat> = CsvRow<Format[keyof CsvFormat][number]>;

interface CsvTable extends ParseResult<string[]> {
  headerIndex: number;
  headerCells: string[];
}

/** The spaced forms are needed because a quote after a space does not open a quoted field. */
const DELIMITERS = [',', ';', '\t', ', ', '; '];
const HEADER_SEARCH_LENGTH = 8_000;

function findColumnIndex(headerCells: readonly string[], column: string): number {
  const normalizeName = (name: string): string =>
    name
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\s_-]/g, '');
  return headerCells.map(normalizeName).indexOf(normalizeName(column));
}

function parseTable(text: string, delimiter: string, format: CsvFormat): CsvTable | undefined {
  const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter });
  const headerIndex = data.findIndex((cells) =>
    format.requiredColumns.every((column) => findColumnIndex(cells, column) >= 0),
  );
  const headerCells = data[headerIndex];
  return headerCells && { ...Papa.parse<string[]>(text, { delimiter }), headerIndex, headerCells };
}

/** If a plain and a spaced delimiter both fit the header, the wrong one leaves quotes in cells. */
function findTable(text: string, format: CsvFormat): CsvTable | undefined {
  const countQuotes = ({ data }: CsvTable): number => data.join().split('"').length;
  const tables = DELIMITERS.flatMap((delimiter) => parseTable(text, delimiter, format) ?? []);
  return tables.sort((first, second) => countQuotes(first) - countQuotes(second))[0];
}

/** Returns the order of the first date that is valid in only one order, such as 25/03/2027. */
function inferDateOrder(dateTexts: readonly string[]): DateOrder | undefined {
  for (const text of dateTexts.filter((dateText) => /^\d\d?[-/]/.test(dateText))) {
    const isValidDayFirst = parseDateText(text, 'dayFirst') !== undefined;
    const isValidMonthFirst = parseDateText(text, 'monthFirst') !== undefined;
    if (isValidDayFirst !== isValidMonthFirst) return isValidDayFirst ? 'dayFirst' : 'monthFirst';
  }
  return undefined;
}

function hasContent(cells: readonly string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

function createRowError(rowNumber: number, problem: string): ImportFileError {
  return new ImportFileError(
    'malformed',
    `Row ${rowNumber} ${problem}, so the file is cut off or damaged. Export it again.`,
  );
}

/**
 * Returns the non-empty rows below the header, or `undefined` if `text` is not in `format`.
 * @throws ImportFileError if the table is truncated or its quoting is broken.
 */
export function parseCsvRows<Column extends string>(
  { text, dateOrder }: { text: string; dateOrder?: DateOrder },
  format: CsvFormat<Column>,
): CsvRow<Column>[] | undefined {
  const table = findTable(text, format);
  if (!table) return undefined;

  const { data, errors, headerIndex, headerCells } = table;
  const quoteError = errors.find(({ row = 0 }) => row > headerIndex);
  if (quoteError) throw createRowError((quoteError.row ?? 0) + 1, 'has an unclosed quote');
  if (!text.endsWith('\n') && (data.at(-1)?.length ?? 0) < headerCells.length) {
    throw createRowError(data.length, 'ends early');
  }

  const columns = [...format.requiredColumns, ...format.optionalColumns, ...format.dateColumns];
  const columnIndexes = new Map(
    columns.map((column) => [column, findColumnIndex(headerCells, column)]),
  );
  const dateTexts = format.dateColumns.flatMap((column) =>
    data.map((cells) => cells[columnIndexes.get(column) ?? -1]?.trim() ?? ''),
  );
  const layout = { columnIndexes, dateOrder: dateOrder ?? inferDateOrder(dateTexts) };

  return data.flatMap((cells, rowIndex) => {
    if (rowIndex <= headerIndex || !hasContent(cells)) return [];
    if (hasContent(cells.slice(headerCells.length))) {
      throw createRowError(rowIndex + 1, 'has more columns than the header');
    }
    return new CsvRow<Column>(cells, rowIndex + 1, layout);
  });
}
