import { readProjectFile } from './projectFiles';

/** The Swift type of each field, by type name and field name. */
type FieldTypes = Record<string, Record<string, string>>;

const SWIFT_TYPE_NAMES: Record<string, string> = {
  string: 'String',
  boolean: 'Bool',
  number: 'Double',
  Instant: 'Double',
};

function readDeclarations(
  path: string,
  declarationPattern: RegExp,
  readFields: (body: string) => string[][],
): FieldTypes {
  return Object.fromEntries(
    [...readProjectFile(path).matchAll(declarationPattern)].map(([, name, body]) => [
      name,
      Object.fromEntries(readFields(body)),
    ]),
  );
}

/** Reads the stored properties of the top-level `Codable` structs. */
export function readSwiftStructs(path: string): FieldTypes {
  return readDeclarations(path, /^struct (\w+): Codable.*?\{(.*?)^\}/gms, (body) =>
    [...body.matchAll(/^ {2}(?:let|var) (\w+): (\S+)$/gm)].map(([, name, type]) => [name, type]),
  );
}

/** Reads the exported interfaces, with each field's type converted to Swift. */
export function readTypeScriptInterfaces(path: string): FieldTypes {
  return readDeclarations(path, /^export interface (\w+) \{(.*?)^\}/gms, (body) =>
    [...body.matchAll(/^ {2}(\w+)(\??): (.+?)(\[\])?;$/gm)].map(
      ([, name, optionalMark, typeName, arrayMark]) => {
        const swiftName = SWIFT_TYPE_NAMES[typeName] ?? typeName;
        return [name, `${arrayMark ? `[${swiftName}]` : swiftName}${optionalMark}`];
      },
    ),
  );
}
