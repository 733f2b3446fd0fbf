import assert from 'node:assert/strict';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import {
  ANDROID_DIRECTORY,
  IOS_DIRECTORIES,
  listFiles,
  readText,
} from './project';

registerDynamicLanguage({ kotlin, swift });

const DIRECTORIES = [
  ...IOS_DIRECTORIES,
  'ios/Buyphase.xcodeproj',
  ANDROID_DIRECTORY,
];
const STRINGS_LINE = /^("\w+" = "([^"\\]|\\.)*";)?$/;

// Tree-sitter recovers from a missing token by inserting an empty leaf.
const findInvalidNodes = (node: SgNode): SgNode[] =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [node]
    : node.children().flatMap(findInvalidNodes);

const findCodeErrorLine = (language: string, text: string) => {
  const [node] = findInvalidNodes(parse(language, text).root());
  return node ? node.range().start.line + 1 : null;
};

const findXmlErrorLine = (text: string) => {
  const result = XMLValidator.validate(text);
  return result === true ? null : result.err.line;
};

const findStringsErrorLine = (text: string) => {
  const index = text.split('\n').findIndex(line => !STRINGS_LINE.test(line));
  return index === -1 ? null : index + 1;
};

const VALIDATORS: [RegExp, (text: string) => number | null][] = [
  [/\.swift$/, text => findCodeErrorLine('swift', text)],
  [/\.kt$/, text => findCodeErrorLine('kotlin', text)],
  [/\.(xml|plist|entitlements|xcprivacy|xcscheme)$/, findXmlErrorLine],
  [/\.strings$/, findStringsErrorLine],
];

export const checkSyntax = () => {
  let fileCount = 0;
  for (const [pattern, findErrorLine] of VALIDATORS) {
    for (const filePath of listFiles(DIRECTORIES, pattern)) {
      const line = findErrorLine(readText(filePath));
      assert(line === null, `Syntax error at ${filePath}:${line}`);
      fileCount += 1;
    }
  }
  return `${fileCount} files`;
};
