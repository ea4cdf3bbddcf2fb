import {
  listModuleDefinitionFiles,
  readModuleName,
  readNativeSignature,
  readTypeScriptSignature,
} from './moduleSignatures';

test.each(listModuleDefinitionFiles())('%s matches its TypeScript interface', (path) => {
  expect(readNativeSignature(path)).toEqual(readTypeScriptSignature(readModuleName(path)));
});

test('a signature has the function names, parameter counts and events', () => {
  expect(readTypeScriptSignature('DaybraidBilling')).toMatchObject({
    parameterCounts: { listPurchases: 0, purchaseProduct: 1 },
    eventNames: ['onPurchasesChange'],
  });
});
