import { sortBy, uniq, without } from 'lodash-es';
import { db } from '../db.js';
import { i18n, LANGUAGES } from '../i18n.js';
import { findCorrections } from '../models/spellingModel.js';
import { isAreaWord } from '../utils/areas.js';
import { getTag, getWordTerm, MIN_PREFIX_LENGTH } from '../utils/searchTerms.js';
import { tokenizeText } from '../utils/searchText.js';

/**
 * @typedef {object} SearchPlan
 * @property {string[]} phrases The normalized names that count as an exact match.
 * @property {string[][]} wordGroups For each query word: the word, then its alternatives.
 * @property {string[]} terms The index terms to read for the matches that are not exact.
 * @property {string[][]} remainingGroups The word groups that an item of `terms` may still miss.
 */

const MAX_WORD_COUNT = 12;
const MAX_CORRECTION_COUNT = 30;
const MAX_TERM_COUNT = 6;
const SELECTIVE_WORD_LENGTH = 4;
const MIN_KEYWORD_PREFIX_LENGTH = 3;
// A prefix names a category once it is this share of the keyword: "eczane" of "eczaneler".
const MIN_KEYWORD_PREFIX_RATIO = 0.55;

function indexCategoryKeywords() {
  const tagsByPrefix = new Map();
  for (const language of LANGUAGES) {
    const keywords = i18n.getResource(language, 'translation', 'categoryKeywords');
    for (const [category, text] of Object.entries(keywords)) {
      for (const keyword of tokenizeText(text)) {
        const minLength = Math.max(
          MIN_KEYWORD_PREFIX_LENGTH,
          keyword.length * MIN_KEYWORD_PREFIX_RATIO,
        );
        for (let length = Math.ceil(minLength); length <= keyword.length; length += 1) {
          const prefix = keyword.slice(0, length);
          tagsByPrefix.set(prefix, uniq([...(tagsByPrefix.get(prefix) ?? []), getTag(category)]));
        }
      }
    }
  }
  return tagsByPrefix;
}

const CATEGORY_TAGS_BY_PREFIX = indexCategoryKeywords();

/**
 * Returns the group whose terms to read. One letter is not indexed as a prefix, and an area name
 * may match a listing's district, which is not indexed either. Of the remaining groups, the
 * first word that is not short has the fewest index rows, since names end in generic words.
 */
export function chooseLeadingGroup(wordGroups) {
  return sortBy(wordGroups, [
    ([word]) => word.length < MIN_PREFIX_LENGTH,
    (alternatives) => alternatives.some(isAreaWord),
    ([word]) => CATEGORY_TAGS_BY_PREFIX.has(word),
    ([word]) => -Math.min(word.length, SELECTIVE_WORD_LENGTH),
  ])[0];
}

function createPlan(phrases, wordGroups) {
  const leadingGroup = chooseLeadingGroup(wordGroups) ?? [];
  const terms = uniq(leadingGroup.map(getWordTerm)).slice(0, MAX_TERM_COUNT);
  // The term of a long word is only a prefix of it.
  const areTermsWhole = terms.every((term) => leadingGroup.includes(term));
  const remainingGroups = areTermsWhole ? without(wordGroups, leadingGroup) : wordGroups;
  return { phrases, wordGroups, terms, remainingGroups };
}

/** @returns {SearchPlan} A plan in which each word also matches the categories that it names. */
export function planSearch(text) {
  const words = tokenizeText(text);
  const wordGroups = words
    .slice(0, MAX_WORD_COUNT)
    .map((word) => [word, ...(CATEGORY_TAGS_BY_PREFIX.get(word) ?? [])]);
  return createPlan([words.join(' ')], wordGroups);
}

/** Extends `plan` with the known words one edit away. Returns null if there are none. */
export async function addSpellingCorrections(plan) {
  const words = plan.wordGroups.map(([word]) => word);
  const corrections = (await findCorrections(db, words)).map((alternatives) =>
    alternatives.slice(0, MAX_CORRECTION_COUNT),
  );
  const phrases = corrections.flatMap((alternatives, index) =>
    alternatives.map((word) => words.with(index, word).join(' ')),
  );
  if (phrases.length === 0) {
    return null;
  }
  return createPlan(
    phrases,
    plan.wordGroups.map((group, index) => [...group, ...corrections[index]]),
  );
}
