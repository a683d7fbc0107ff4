const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

const { PROJECT_ROOT, readText } = require('../support/project');

const LANGUAGE_BY_EXTENSION = { '.kt': 'kotlin', '.swift': 'swift' };

registerDynamicLanguage({ kotlin, swift });

// The parser recovers from an error with an ERROR node, or by inserting the missing token as a
// node without text.
function findErrorNodes(node) {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [node];
  }
  return node.children().flatMap(findErrorNodes);
}

function findSyntaxErrors(filePath) {
  const language = LANGUAGE_BY_EXTENSION[path.extname(filePath)];
  const rootNode = parse(language, readText(PROJECT_ROOT, filePath)).root();
  return findErrorNodes(rootNode).map((node) => `${filePath}:${node.range().start.line + 1}`);
}

function checkSyntax() {
  const filePaths = fs
    .readdirSync(path.join(PROJECT_ROOT, 'modules'), { recursive: true })
    .filter((filePath) => path.extname(filePath) in LANGUAGE_BY_EXTENSION)
    .map((filePath) => path.join('modules', filePath));
  assert.ok(filePaths.length > 0, 'modules/ contains no Swift or Kotlin file.');

  const errorLocations = filePaths.flatMap(findSyntaxErrors);
  assert.ok(errorLocations.length === 0, `Syntax errors at:\n${errorLocations.join('\n')}`);
}

module.exports = { checkSyntax };
