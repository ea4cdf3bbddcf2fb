import { z } from 'zod';

import { ImportFileError } from '@Domain/Import/importFileError';
import { getCheckedText, parseJsonText, type TextFile } from '@Domain/Import/textFile';
import { parseRecordChange } from '@Domain/Records/parseRecordChange';
import {
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type RecordChange,
  type RecordType,
} from '@Domain/Records/recordTypes';
import { settingsSchema, type Settings } from '@Domain/Settings/settings';
import { instantSchema, type Instant } from '@Domain/Time/instant';

import { RECORD_LABELS } from './recordLabels';

const BACKUP_FORMAT = 'daybraid-backup';
const BACKUP_VERSION = 1;

/** Above the import limit, because a backup includes handwriting. */
export const MAX_BACKUP_SIZE_MB = 200;

export interface Backup {
  exportedAt: Instant;
  /** The device that made the backup. */
  deviceId: string;
  settings: Settings;
  records: RecordChange[];
}

const signatureSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ version: z.int().positive() });
const bodySchema = z.object({
  exportedAt: instantSchema,
  deviceId: z.string(),
  settings: settingsSchema,
  records: z.record(z.string(), z.array(z.unknown())),
});

export function isBackup(json: unknown): boolean {
  return signatureSchema.safeParse(json).success;
}

export function formatBackup({ records, ...metadata }: Backup): string {
  const recordsByType = RECORD_TYPES.map((type) => [
    type,
    records.filter((change) => change.type === type).map((change) => change.record),
  ]);
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...metadata,
    records: Object.fromEntries(recordsByType),
  });
}

function createDamageError(part: string): ImportFileError {
  return new ImportFileError(
    'malformed',
    `The backup is damaged: ${part} can’t be read. Try another backup.`,
  );
}

function createNewerVersionError(): ImportFileError {
  return new ImportFileError(
    'newerVersion',
    'This backup was made by a newer version of Daybraid. Update the app to restore it.',
  );
}

function parseRecords(type: RecordType, values: readonly unknown[] = []): RecordChange[] {
  return values.map((value, index) => {
    try {
      return parseRecordChange(type, value);
    } catch {
      throw createDamageError(`item ${index + 1} under ${RECORD_LABELS[type].label}`);
    }
  });
}

/**
 * Validates a whole backup file.
 * @throws ImportFileError if any part of it cannot be restored.
 */
export function parseBackup(file: TextFile): Backup {
  const text = getCheckedText(file, MAX_BACKUP_SIZE_MB);
  const json =
    /^\s*\{/.test(text) || text.includes(BACKUP_FORMAT) ? parseJsonText(text) : undefined;
  if (!isBackup(json)) {
    throw new ImportFileError(
      'unknownFormat',
      'This isn’t a Daybraid backup. For a CSV or another app’s file, use “Import tasks” in Settings.',
    );
  }

  const version = versionSchema.safeParse(json).data?.version;
  if (version === undefined) throw createDamageError('its version');
  if (version > BACKUP_VERSION) throw createNewerVersionError();

  const body = bodySchema.safeParse(json).data;
  if (!body) throw createDamageError('its date, settings or contents');
  if (Object.keys(body.records).some((type) => !Object.hasOwn(RECORD_SCHEMAS, type))) {
    throw createNewerVersionError();
  }
  return {
    ...body,
    records: RECORD_TYPES.flatMap((type) => parseRecords(type, body.records[type])),
  };
}
