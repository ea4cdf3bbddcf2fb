import { quoteTitle } from '@Domain/Text/quoteTitle';
import type { DateOrder } from '@Domain/Time/dateFormatter';

import { ImportFileError } from './importFileError';
import { parseDateText } from './parseDateText';
import type { SourceDate } from './sourceDate';

/** What the rows of one file share. */
interface CsvLayout {
  /** The position of each of the format's columns, or -1 if the file lacks it. */
  columnIndexes: ReadonlyMap<string, number>;
  /** Unset if neither the user nor the file's own dates decide it. */
  dateOrder?: DateOrder;
}

/** Typed access to the cells of one row. An unreadable cell throws `ImportFileError`. */
export class CsvRow<Column extends string> {
  constructor(
    private readonly cells: readonly string[],
    /** As a spreadsheet numbers it. */
    readonly rowNumber: number,
    private readonly layout: CsvLayout,
  ) {}

  getText(column: Column): string {
    return this.cells[this.layout.columnIndexes.get(column) ?? -1]?.trim() ?? '';
  }

  getNumber(column: Column): number | undefined {
    const text = this.getText(column);
    if (text === '') return undefined;
    if (!Number.isFinite(Number(text))) throw this.createValueError(column, 'a number');
    return Number(text);
  }

  getBoolean(column: Column): boolean {
    const text = this.getText(column);
    if (Number(text) === 0 || /^(false|no?)$/i.test(text)) return false;
    if (Number(text) === 1 || /^(true|y(es)?)$/i.test(text)) return true;
    throw this.createValueError(column, 'true or false');
  }

  getDate(column: Column): SourceDate | undefined {
    if (this.getText(column) === '') return undefined;
    const sourceDate = this.findDate(column);
    if (!sourceDate) throw this.createValueError(column, 'a date such as 2027-03-25');
    return sourceDate;
  }

  /** Like `getDate`, but returns `undefined` for text that is not a date. */
  findDate(column: Column): SourceDate | undefined {
    const text = this.getText(column);
    const { dateOrder } = this.layout;
    const sourceDate = parseDateText(text, dateOrder);
    if (dateOrder || sourceDate?.date === parseDateText(text, 'monthFirst')?.date)
      return sourceDate;
    throw new ImportFileError(
      'ambiguousDate',
      `${this.describeCell(column)}, which could start with the day or with the month.`,
    );
  }

  createValueError(column: Column, expectedValue: string): ImportFileError {
    return new ImportFileError(
      'invalidValue',
      `${this.describeCell(column)}. Change it to ${expectedValue} and try again.`,
    );
  }

  private describeCell(column: Column): string {
    const text = this.getText(column);
    return `Row ${this.rowNumber} has ${text ? quoteTitle(text) : 'nothing'} under ${column}`;
  }
}
