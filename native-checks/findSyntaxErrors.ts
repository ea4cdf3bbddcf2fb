import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

function findErrorNodes(node: SgNode): SgNode[] {
  // The parser represents a missing token as a leaf without text.
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

/** Describes each syntax error by its line. It finds neither type errors nor unknown names. */
export function findSyntaxErrors(language: 'kotlin' | 'swift', source: string): string[] {
  return findErrorNodes(parse(language, source).root()).map((node) => {
    const lineIndex = node.range().start.line;
    return `line ${lineIndex + 1}: ${source.split('\n')[lineIndex]}`;
  });
}
