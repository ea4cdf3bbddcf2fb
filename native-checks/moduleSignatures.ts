import { Lang, parse } from '@ast-grep/napi';

import { listProjectFiles, readProjectFile } from './projectFiles';

export interface ModuleSignature {
  /** By function name. */
  parameterCounts: Record<string, number>;
  eventNames: string[];
}

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

/** Returns the Swift and Kotlin files that define an Expo module. */
export function listModuleDefinitionFiles(): string[] {
  return listProjectFiles(/\.(swift|kt)$/).filter((path) =>
    /\bdefinition\(\).*ModuleDefinition/.test(readProjectFile(path)),
  );
}

export function readModuleName(path: string): string {
  const [moduleName] = findCaptures(readProjectFile(path), /\bName\("(\w+)"\)/g);
  if (!moduleName) throw new Error(`${path} has no Name("...") component`);
  return moduleName;
}

/** A function's typed parameters must be on the line that has its name. */
export function readNativeSignature(path: string): ModuleSignature {
  const source = readProjectFile(path);
  const functions = [...source.matchAll(/\b(?:Async)?Function(?:<.+>)?\("(\w+)"\)(.*)/g)];
  return {
    parameterCounts: Object.fromEntries(
      functions.map(([, name, header = '']) => [
        name,
        findCaptures(header, /\b(?!promise:)([a-z]\w*):/g).length,
      ]),
    ),
    eventNames: findCaptures(findCaptures(source, /\bEvents\((.+)\)/g).join(), /"(\w+)"/g).sort(),
  };
}

/** Reads the interface that the app passes to `requireNativeModule` for `moduleName`. */
export function readTypeScriptSignature(moduleName: string): ModuleSignature {
  const source = listProjectFiles(/^app\/Services\/.*(?<!\.test)\.ts$/)
    .map(readProjectFile)
    .join('\n');
  const [interfaceName] = findCaptures(
    source,
    new RegExp(`NativeModule<(\\w+)>\\(\\s*'${moduleName}'`, 'g'),
  );
  const declaration = parse(Lang.TypeScript, source)
    .root()
    .find({
      rule: { kind: 'interface_declaration', has: { field: 'name', regex: `^${interfaceName}$` } },
    });
  if (!declaration) throw new Error(`app/Services has no interface for moduleName ${moduleName}`);

  const signature: ModuleSignature = { parameterCounts: {}, eventNames: [] };
  for (const member of declaration.field('body')?.children() ?? []) {
    const name = member.field('name')?.text();
    const parameters =
      member
        .field('parameters')
        ?.children()
        .filter((child) => child.isNamed()) ?? [];
    if (name === 'addListener')
      signature.eventNames.push(...findCaptures(parameters[0]?.text() ?? '', /'(\w+)'/g));
    else if (name) signature.parameterCounts[name] = parameters.length;
  }
  signature.eventNames.sort();
  return signature;
}
