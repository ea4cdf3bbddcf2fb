import { findSyntaxErrors } from './findSyntaxErrors';
import { listProjectFiles, readProjectFile } from './projectFiles';

test.each(listProjectFiles(/\.(swift|kt)$/))('%s has no syntax error', (path) => {
  const language = path.endsWith('.kt') ? 'kotlin' : 'swift';

  expect(findSyntaxErrors(language, readProjectFile(path))).toEqual([]);
});

test.each([
  ['swift', 'func run() {\n  print("a")\n'],
  ['swift', 'func run() {\n  print("a"\n}\n'],
  ['kotlin', 'fun run() {\n  println("a")\n'],
  ['kotlin', 'fun run() {\n  val = 1 +\n}\n'],
])('the %s parser reports an error in %j', (language, source) => {
  expect(findSyntaxErrors(language, source)).not.toEqual([]);
});
