import { groupBy, orderBy, sumBy, uniqBy } from 'lodash-es';
import { FALLBACK_LANGUAGE } from '../constants/articles.js';
import { db } from '../db.js';
import { findArticleSummaries } from '../models/articleModel.js';
import { listTermMatches, listTermsByPrefix } from '../models/articleTermModel.js';
import { isInflectionOf, listKeywords } from '../utils/articleText.js';
import { createPage, decodeNumericCursor } from '../utils/paging.js';
import { isOneEditApart } from '../utils/spelling.js';

const MAX_KEYWORD_COUNT = 8;
const MIN_CORRECTABLE_LENGTH = 5;
const PREFIX_MATCH_FACTOR = 0.4;
// The weight at which a keyword earns half of its maximum score.
const HALF_SCORE_WEIGHT = 6;
// Results that score less than this share of the best result are dropped.
const MIN_SCORE_RATIO = 0.15;
// The user's language is shown unless another translation scores this many times higher.
const LANGUAGE_PREFERENCE = 2;

/** A keyword that matches nothing is retried as an indexed word that is one edit away. */
async function findMatches(keyword, filters) {
  const rows = await listTermMatches(db, keyword, filters);
  if (rows.length > 0 || keyword.word.length < MIN_CORRECTABLE_LENGTH) {
    return { keyword, rows };
  }
  const [firstLetter] = keyword.word;
  const terms = await listTermsByPrefix(db, firstLetter);
  const [correction] = listKeywords(terms.find((term) => isOneEditApart(term, keyword.word)) ?? '');
  return correction
    ? { keyword: correction, rows: await listTermMatches(db, correction, filters) }
    : { keyword, rows };
}

/** Scores one keyword per article. A keyword counts for less the more articles contain it. */
function scoreKeyword({ keyword, rows }) {
  const rarity = 1 / Math.log(4 + uniqBy(rows, 'slug').length);
  return Object.values(groupBy(rows, 'articleId')).map((articleRows) => {
    const weight = sumBy(
      articleRows,
      (row) => row.weight * (isInflectionOf(row.term, keyword) ? 1 : PREFIX_MATCH_FACTOR),
    );
    return { ...articleRows[0], score: (rarity * weight) / (weight + HALF_SCORE_WEIGHT) };
  });
}

/** Returns the matching articles of all languages, best first. An article need not have every word. */
async function rankArticles(q, filters) {
  const keywords = listKeywords(q).slice(0, MAX_KEYWORD_COUNT);
  const matches = await Promise.all(keywords.map((keyword) => findMatches(keyword, filters)));
  const results = Object.values(groupBy(matches.flatMap(scoreKeyword), 'articleId')).map(
    (scores) => ({ ...scores[0], score: sumBy(scores, 'score') * Math.sqrt(scores.length) }),
  );
  const ranking = orderBy(results, 'score', 'desc');
  return ranking.filter(({ score }) => score >= ranking[0].score * MIN_SCORE_RATIO);
}

function chooseTranslation(translations, language) {
  const candidates = translations.filter(
    ({ score }) => score * LANGUAGE_PREFERENCE > translations[0].score,
  );
  const findCandidate = (code) => candidates.find((candidate) => candidate.language === code);
  return findCandidate(language) ?? findCandidate(FALLBACK_LANGUAGE) ?? candidates[0];
}

async function fetchResultPage(ranking, { cursor, limit }) {
  const [offset] = cursor ? decodeNumericCursor(cursor, 1) : [0];
  const page = createPage(ranking.slice(offset), limit, () => [offset + limit]);
  return {
    ...page,
    items: await findArticleSummaries(
      db,
      page.items.map((result) => result.articleId),
    ),
  };
}

/** Answers a question in any language with one translation of each matching article. */
export async function searchArticles(language, { q, cursor, limit, ...filters }) {
  const ranking = await rankArticles(q, filters);
  const results = Object.values(groupBy(ranking, 'slug')).map((translations) =>
    chooseTranslation(translations, language),
  );
  return fetchResultPage(results, { cursor, limit });
}

export async function searchAllTranslations({ q, ...paging }) {
  return fetchResultPage(await rankArticles(q, {}), paging);
}
