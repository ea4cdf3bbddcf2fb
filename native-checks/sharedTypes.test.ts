import {
  commandBodySchema,
  commandHeaderSchema,
  WATCH_ID_PREFIX,
} from '@Domain/ExternalCommands/externalCommand';

import { listProjectFiles, readProjectFile } from './projectFiles';
import { readSwiftStructs, readTypeScriptInterfaces } from './sharedTypes';

const SWIFT_CALL = /enqueueCommand\(\.(\w+), payload: CommandPayload\((.*)\)\)/g;
const KOTLIN_CALL = /enqueueCommand\(\w+, "(\w+)", JSONObject\(\)(.*)\)/g;
const PAYLOAD_FIELD_NAME = /\w+(?=: )|(?<=put\(")\w+/g;
const ENUM_FIELD_VALUES = { transition: 'pause', name: 'Routines' };

const source = listProjectFiles(/\.(swift|kt)$/)
  .map(readProjectFile)
  .join('\n');
const calls = [...source.matchAll(SWIFT_CALL), ...source.matchAll(KOTLIN_CALL)].map(
  ([, type, payloadSource]) => ({
    type,
    fieldNames: payloadSource.match(PAYLOAD_FIELD_NAME) ?? [],
  }),
);

test('the Swift snapshot has the field names and types of the TypeScript snapshot', () => {
  expect(readSwiftStructs('targets/_shared/Snapshot.swift')).toEqual(
    readTypeScriptInterfaces('app/Domain/Snapshot/snapshot.ts'),
  );
});

test('the comparison distinguishes array and optional fields', () => {
  expect(readSwiftStructs('targets/_shared/Snapshot.swift').Snapshot).toMatchObject({
    days: '[SnapshotDay]',
    proNotice: 'Notice?',
  });
});

test('the Swift command has the fields of the schema', () => {
  const { ExternalCommand } = readSwiftStructs('targets/_shared/ExternalCommand.swift');
  const shape = { ...commandHeaderSchema.shape, ...commandBodySchema.options[0].shape };

  expect(Object.keys(ExternalCommand).sort()).toEqual(Object.keys(shape).sort());
});

test.each(calls)(
  'the schema accepts a native $type command with $fieldNames',
  ({ type, fieldNames }) => {
    const payload = Object.fromEntries(
      fieldNames.map((name) => [name, ENUM_FIELD_VALUES[name] ?? 'value']),
    );

    expect(commandBodySchema.parse({ type, payload })).toEqual({ type, payload });
  },
);

test('every native enqueueCommand call is checked', () => {
  expect(calls).toHaveLength(source.match(/(?<!func? )enqueueCommand\(/g).length);
});

test('the watch gives its ids the prefix that pruning keeps', () => {
  expect(readProjectFile('targets/watch/WatchStore.swift')).toContain(
    `idPrefix: "${WATCH_ID_PREFIX}"`,
  );
});
