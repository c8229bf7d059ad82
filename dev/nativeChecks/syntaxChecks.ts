import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { listFiles, type NativeChecks } from './project';

registerDynamicLanguage({ swift, kotlin });

/** The parser marks unexpected text as an ERROR node, and a missing token as an empty node. */
function listErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node] : node.children().flatMap(listErrorNodes);
}

function assertValidSyntax(language: string, extension: string): void {
  const filePaths = ['modules', 'targets'].flatMap((directory) => listFiles(directory, extension));
  const errorLocations = filePaths.flatMap((filePath) => {
    const rootNode = parse(language, readFileSync(filePath, 'utf8')).root();
    return listErrorNodes(rootNode).map((node) => `${filePath}:${node.range().start.line + 1}`);
  });
  assert.notEqual(filePaths.length, 0, `no file has the extension ${extension}`);
  assert.deepEqual(errorLocations, []);
}

export const SYNTAX_CHECKS: NativeChecks = {
  'Swift syntax': () => assertValidSyntax('swift', '.swift'),
  'Kotlin syntax': () => assertValidSyntax('kotlin', '.kt'),
};
