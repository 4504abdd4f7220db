import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import plist from '@expo/plist';
import {XMLParser} from 'fast-xml-parser';
import {readdirSync, readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';

registerDynamicLanguage({kotlin, swift});

export const ROOT_DIRECTORY = resolve(__dirname, '../..');

const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/FriendsWidget',
  'ios/GymCheckFriend',
  'ios/GymCheckFriend.xcodeproj/xcshareddata',
  'ios/Shared',
];

export function listNativeFiles(pattern) {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(join(ROOT_DIRECTORY, directory), {recursive: true}).map(
      path => `${directory}/${path}`,
    ),
  ).filter(path => pattern.test(path));
}

export function readText(path) {
  return readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
}

export function readPlist(path) {
  return plist.parse(readText(path));
}

/** Attributes lose their namespace prefix, and every element is an array. */
export function readXml(path) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(path));
}

export function parseSource(language, source) {
  return parse(language, source).root();
}

/** Returns the first capture group of each match of `pattern`. */
export function findCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
