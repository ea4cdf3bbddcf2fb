import fc from 'fast-check';

import { applyQueuedCommands } from '@Background/ExternalCommands/applyQueuedCommands';
import { readAllVersions } from '@Database/transferQueries';
import { createRoutine } from '@dev/Scenarios/routineFactories';
import { createAppLink, parseAppLink } from '@Domain/ExternalCommands/appLink';
import { commandBodySchema } from '@Domain/ExternalCommands/externalCommand';
import { toTaskText } from '@Domain/ExternalCommands/sharedText';
import { RECORD_SCHEMAS, RECORD_TYPES } from '@Domain/Records/recordTypes';
import { createTestRuntime } from '@test/createTestServices';
import { createTask, parseInstant } from '@test/factories';

const RUN_OPTIONS = { seed: 11, numRuns: 1_000 };

function createTextArbitrary(fragments) {
  const part = fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: 'binary' }));
  return fc.array(part).map((parts) => parts.join(''));
}

const links = fc
  .tuple(
    fc.constantFrom('capture', 'task', 'routine', 'TODAY', 'completeTask', '__proto__', ''),
    createTextArbitrary(['?', '?id=', '?text=', '&', '#', '/', '%', '%E0%A4', '%00', '+']),
  )
  .map(([host, suffix]) => `daybraid://${host}${suffix}`);
const sharedTexts = createTextArbitrary([
  'https://',
  'www.',
  'a.example/',
  '?',
  ' ',
  '\r\n',
  ' - ',
]);

const payloadValues = fc.oneof(
  fc.constantFrom(
    'task',
    'routine',
    '2027-03-10',
    '2027-02-30',
    'pause',
    'resume',
    'skip',
    'Today',
  ),
  sharedTexts,
  fc.jsonValue({ maxDepth: 1 }),
);
const payloadKeys = ['text', 'title', 'taskId', 'routineId', 'date', 'transition', 'name'];
const VALID_PAYLOAD = { text: 'text', taskId: 'task', routineId: 'routine', transition: 'skip' };
const commands = fc.record({
  id: fc.uuid(),
  type: fc.constantFrom(...commandBodySchema.options.map(({ shape }) => shape.type.value), 'other'),
  createdAt: fc.oneof(
    fc.constant(parseInstant('2027-03-10T08:50')),
    fc.integer({ min: -1, max: Date.UTC(9999, 6) }),
    fc.double(),
  ),
  payload: fc
    .dictionary(fc.constantFrom(...payloadKeys), payloadValues, { maxKeys: 3 })
    .map((fields) => ({ ...VALID_PAYLOAD, ...fields })),
});
const queueEntries = fc.oneof(
  { arbitrary: commands.map((command) => JSON.stringify(command)), weight: 8 },
  fc.json(),
  fc.string(),
);

test('a link gives a valid command or nothing', () => {
  fc.assert(
    fc.property(
      links,
      (link) => commandBodySchema.optional().safeParse(parseAppLink(link)).success,
    ),
    RUN_OPTIONS,
  );
});

test('a task link preserves any id', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1 }), (taskId) => {
      expect(parseAppLink(createAppLink('task', taskId)).payload.params).toEqual({ taskId });
    }),
    RUN_OPTIONS,
  );
});

test('every word of a share is in the title or in the notes', () => {
  fc.assert(
    fc.property(sharedTexts, sharedTexts, (text, title) => {
      const savedText = Object.values(toTaskText({ text, title })).join('\n');
      return `${title} ${text}`.split(/\s+/).every((word) => savedText.includes(word));
    }),
    RUN_OPTIONS,
  );
});

describe('for arbitrary queue entries', () => {
  let runtime, processedEntries;

  beforeAll(async () => {
    jest.useFakeTimers();
    runtime = await createTestRuntime({
      records: { task: [createTask({ id: 'task' })], routine: [createRoutine({ id: 'routine' })] },
    });
    for (const json of fc.sample(queueEntries, RUN_OPTIONS)) {
      runtime.services.commandQueue.enqueueJson(json);
    }
    processedEntries = applyQueuedCommands(runtime);
  });

  test('none stays in the queue', () => {
    expect(processedEntries).toHaveLength(RUN_OPTIONS.numRuns);
  });

  test('every stored record is valid', () => {
    const invalidRecords = RECORD_TYPES.flatMap((type) =>
      readAllVersions(runtime.database, type).filter(
        (record) => !RECORD_SCHEMAS[type].safeParse(record).success,
      ),
    );

    expect(invalidRecords).toEqual([]);
  });
});
