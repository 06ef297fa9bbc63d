import { sortBy, uniq } from 'lodash-es';
import { tokenizeText } from './searchText.js';

const MAX_TERM_LENGTH = 24;
const MIN_STEM_LENGTH = 3;
const MAX_COUNTED_OCCURRENCES = 3;
const WORDS_PER_MINUTE = 160;
const FIELD_WEIGHTS = { title: 10, tags: 7, summary: 3 };

/** English, Russian and Turkish words that frame a question without naming its subject. */
const STOP_WORDS = new Set(
  tokenizeText(`
    a about am an and any are as at be by can could do does for from get have how i if in is it
    many me much my need of on or should some that the there this to want was we what when where
    which who why will with you your turkey turkiye
    а без бы в во где да для до если есть же за и из или к как какая какие какой когда куда ли меня
    мне мой можно мы на надо не нужен нужна нужно о от по с сколько у что это я делать турции турцию
    bir da de gerekir icin ile mi mu nasil ne nedir nerede nereden ve
  `),
);

function listSuffixes(text, minStemLength) {
  return tokenizeText(text).map((suffix) => ({ suffix, minStemLength }));
}

/** Inflections of English, Russian and Turkish words, longest first. */
const SUFFIXES = sortBy(
  [
    ...listSuffixes('ing ies ed es s e y', MIN_STEM_LENGTH),
    ...listSuffixes(
      `ировать овать ами ями ать ять ить еть ого его ому ему ых их ая яя ое ее ые ие ый ий ой ей ую
       ов ев ам ям ах ях ом ем ия ию ал ил ял ала ила яла а я о е ы и у ю ь`,
      MIN_STEM_LENGTH,
    ),
    // Turkish suffixes need a longer stem, or "taxi" would match "tax".
    ...listSuffixes('leri lari ler lar si su i u', MIN_STEM_LENGTH + 1),
  ],
  ({ suffix }) => -suffix.length,
);

function listWords(text) {
  return tokenizeText(text).map((word) => [...word].slice(0, MAX_TERM_LENGTH).join(''));
}

function removeLinkTargets(markdown) {
  return markdown.replace(/\]\([^()\s]*\)/g, ']');
}

function getStem(word) {
  const match = SUFFIXES.find(
    ({ suffix, minStemLength }) =>
      word.endsWith(suffix) && word.length - suffix.length >= minStemLength,
  );
  return match ? word.slice(0, -match.suffix.length) : word;
}

/** Returns each word of an article with a weight that grows with its prominence. */
export function listArticleTerms({ title, tags, summary, body }) {
  const weights = new Map();
  for (const word of listWords(removeLinkTargets(body))) {
    weights.set(word, Math.min((weights.get(word) ?? 0) + 1, MAX_COUNTED_OCCURRENCES));
  }
  for (const [field, text] of Object.entries({ title, summary, tags: tags.join(' ') })) {
    for (const word of uniq(listWords(text))) {
      weights.set(word, (weights.get(word) ?? 0) + FIELD_WEIGHTS[field]);
    }
  }
  return [...weights].map(([term, weight]) => ({ term, weight }));
}

/**
 * Returns the words that name the subject of `question`. A word that is shorter than a stem, such
 * as "su", matches only itself.
 * @returns {{ word: string, stem: string, isPrefix: boolean }[]}
 */
export function listKeywords(question) {
  const words = uniq(listWords(question));
  const subjectWords = words.filter((word) => !STOP_WORDS.has(word));
  return (subjectWords.length > 0 ? subjectWords : words).map((word) => ({
    word,
    stem: getStem(word),
    isPrefix: word.length >= MIN_STEM_LENGTH,
  }));
}

/** Whether `term` is `keyword` in any inflection, as opposed to a longer word that starts with it. */
export function isInflectionOf(term, keyword) {
  return term === keyword.stem || getStem(term) === keyword.stem;
}

export function estimateReadingMinutes({ summary, body }) {
  return Math.ceil(listWords(`${summary} ${removeLinkTargets(body)}`).length / WORDS_PER_MINUTE);
}
