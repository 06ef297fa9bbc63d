import { hash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { compact, range, sumBy, uniq } from 'lodash-es';

export const MIN_PREFIX_LENGTH = 2;
const MAX_PREFIX_LENGTH = 10;
const MAX_NAMES_LENGTH = 800;
// A JavaScript number holds 53 bits exactly.
const SIGNATURE_BIT_COUNT = 53;
const SIGNATURE_PREFIX_LENGTHS = [2, 4];

/**
 * Builds the stored text that search conditions match and that index terms derive from, such as
 * "| galata kulesi | galata tower | #monument beyoglu istanbul ".
 * @param {string[][]} names The normalized words of each name.
 * @param {string[]} contextWords Tags, and words that narrow a match but are not indexed.
 */
export function buildSearchText(names, contextWords) {
  const phrases = uniq(compact(names.map((words) => words.join(' '))));
  return `| ${phrases.join(' | ').slice(0, MAX_NAMES_LENGTH)} | ${contextWords.join(' ')} `;
}

/** A tag is an indexed word that no typed text can equal. */
export function getTag(value) {
  return `#${value}`;
}

function isTag(word) {
  return word.startsWith('#');
}

function getPrefix(word, length) {
  return word.slice(0, length).toWellFormed();
}

/** Returns the index term under which items that have `word` as a tag or word prefix are stored. */
export function getWordTerm(word) {
  return isTag(word) ? word : getPrefix(word, MAX_PREFIX_LENGTH);
}

/** Returns the index term under which items whose whole name is `phrase` are stored. */
export function getPhraseTerm(phrase) {
  return `=${hash('sha1', phrase, 'base64url').slice(0, 11)}`;
}

function listPrefixes(word) {
  const maxLength = Math.min(word.length, MAX_PREFIX_LENGTH);
  const lengths = range(Math.min(MIN_PREFIX_LENGTH, maxLength), maxLength + 1);
  return lengths.map((length) => getPrefix(word, length));
}

function listPhrases(searchText) {
  return searchText
    .split('|')
    .slice(1, -1)
    .map((phrase) => phrase.trim());
}

function listWords(text) {
  return compact(text.split(/[ |]/));
}

export function listNameWords(searchText) {
  return listPhrases(searchText).flatMap(listWords);
}

/** Returns the terms that index an item: whole names, prefixes of name words, and tags. */
export function listTerms(searchText) {
  return uniq([
    ...listPhrases(searchText).map(getPhraseTerm),
    ...listNameWords(searchText).flatMap(listPrefixes),
    ...listWords(searchText).filter(isTag),
  ]);
}

function listSignatureFeatures(word) {
  if (isTag(word)) {
    return [word];
  }
  return SIGNATURE_PREFIX_LENGTHS.filter((length) => length <= word.length).map((length) =>
    getPrefix(word, length),
  );
}

/**
 * Returns a Bloom filter of `words`. An item can match query words only if its signature has all
 * the bits of theirs, which MySQL checks in the term index without reading the item.
 */
export function computeSignature(words) {
  const bits = words
    .flatMap(listSignatureFeatures)
    .map((feature) => crc32(feature) % SIGNATURE_BIT_COUNT);
  return sumBy(uniq(bits), (bit) => 2 ** bit);
}

export function computeItemSignature(searchText) {
  return computeSignature(listWords(searchText));
}
