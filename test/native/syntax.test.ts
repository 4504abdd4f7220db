import {XMLValidator} from 'fast-xml-parser';
import {
  listNativeFiles,
  parseSource,
  readPlist,
  readText,
} from './projectFiles';

/** The parser represents a missing token as a leaf with no text. */
function findErrorLines(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node.range().start.line + 1];
  }
  return node.children().flatMap(findErrorLines);
}

test.each([
  ['swift', 'func getCount( -> Int { 1 }'],
  ['kotlin', 'class Widget : Provider( {'],
])('the %s parser detects a missing parenthesis', (language, source) => {
  expect(findErrorLines(parseSource(language, source))).toContain(1);
});

test.each(listNativeFiles(/\.swift$/))('%s parses as Swift', path => {
  expect(findErrorLines(parseSource('swift', readText(path)))).toEqual([]);
});

test.each(listNativeFiles(/\.kt$/))('%s parses as Kotlin', path => {
  expect(findErrorLines(parseSource('kotlin', readText(path)))).toEqual([]);
});

test.each(listNativeFiles(/\.(xml|xcscheme|plist|entitlements|xcprivacy)$/))(
  '%s is well-formed XML',
  path => {
    expect(XMLValidator.validate(readText(path))).toBe(true);
  },
);

test.each(listNativeFiles(/\.(plist|entitlements|xcprivacy)$/))(
  '%s is a property list with entries',
  path => {
    expect(Object.keys(readPlist(path))).not.toEqual([]);
  },
);
