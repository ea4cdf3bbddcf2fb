/** The columns of Daybraid's own CSV, which the exporter and the reader share. */
export const TASK_CSV_FORMAT = {
  requiredColumns: ['Title', 'Status', 'Project', 'Contexts'],
  optionalColumns: [
    'Area',
    'Estimate (min)',
    'Flagged',
    'Repeat',
    'Repeat after completion',
    'Waiting for',
    'Checklist',
    'Notes',
    'ID',
  ],
  dateColumns: [
    'Due',
    'Defer until',
    'Start',
    'End',
    'Repeat from',
    'Follow up',
    'Created',
    'Completed',
  ],
} as const;

export type TaskCsvColumn = (typeof TASK_CSV_FORMAT)[keyof typeof TASK_CSV_FORMAT][number];

/**
 * Text that gets an apostrophe in front, so that a spreadsheet does not evaluate it. It includes
 * text that already looks escaped, which makes the escaping reversible.
 */
export const FORMULA_START = /^['\s]*[=+\-@]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
