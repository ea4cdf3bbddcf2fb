import fc from 'fast-check';
import { z } from 'zod';

const DATES = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});

/** A string schema uses the first arbitrary whose example it accepts. */
const STRING_ARBITRARIES = [
  { example: '(any text)', arbitrary: fc.string({ unit: 'binary' }) },
  { example: '2027-03-10', arbitrary: DATES.map((date) => date.toISOString().slice(0, 10)) },
  { example: '08:50', arbitrary: DATES.map((date) => date.toISOString().slice(11, 16)) },
  { example: 'a0', arbitrary: fc.constantFrom('a0', 'a1', 'a1V', 'b10') },
];

function createCandidateArbitrary(schema: z.ZodType): fc.Arbitrary<unknown> {
  if (schema instanceof z.ZodOptional)
    return fc.option(createSchemaArbitrary(schema.unwrap()), { nil: undefined, freq: 2 });
  if (schema instanceof z.ZodArray)
    return fc.array(createSchemaArbitrary(schema.element), { maxLength: 3 });
  if (schema instanceof z.ZodEnum) return fc.constantFrom(...schema.options);
  if (schema instanceof z.ZodBoolean) return fc.boolean();
  if (schema instanceof z.ZodUnknown) return fc.oneof(fc.string(), fc.boolean(), fc.nat());
  if (schema instanceof z.ZodNumber) {
    // A narrow range satisfies refinements that relate two numbers, such as a maximum duration.
    const min = Math.max(schema.minValue ?? 0, 0);
    return fc.integer({ min, max: Math.min(schema.maxValue ?? Infinity, min + 10_000) });
  }
  if (schema instanceof z.ZodRecord) {
    const [keys, values] = [schema.keyType, schema.valueType].map(createSchemaArbitrary);
    return fc.dictionary(keys, values, { maxKeys: 3, noNullPrototype: true });
  }
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries(schema.shape).map(([name, field]) => [
      name,
      createSchemaArbitrary(field),
    ]);
    return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
  }
  const match = STRING_ARBITRARIES.find(({ example }) => schema.safeParse(example).success);
  if (!match) throw new TypeError(`No arbitrary for a schema of type ${schema.type}`);
  return match.arbitrary;
}

/** Generates valid values of `schema`, so that a property test also covers fields added later. */
export function createSchemaArbitrary(schema: z.ZodType) {
  let rejectionCount = 0;
  return createCandidateArbitrary(schema).filter((value) => {
    const { success, error } = schema.safeParse(value);
    rejectionCount = success ? 0 : rejectionCount + 1;
    // `filter` would retry forever if a refinement rejects every candidate.
    if (rejectionCount > 1_000) throw error;
    return success;
  });
}
