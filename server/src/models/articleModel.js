import { sortBy } from 'lodash-es';
import { ARTICLE_TOPICS, FALLBACK_LANGUAGE, TYPES_BY_AUDIENCE } from '../constants/articles.js';
import { insertRow } from '../db.js';
import { estimateReadingMinutes } from '../utils/articleText.js';
import { fetchPage, sortNewestFirst } from '../utils/paging.js';

const SUMMARY_COLUMNS = [
  'id',
  'slug',
  'language',
  'type',
  'topic',
  'topicIndex',
  'title',
  'summary',
  'readingMinutes',
  'city',
  'icon',
  'artwork',
  'photoId',
  'publishedAt',
];

const TOPIC_ORDER = [
  { column: 'topicIndex', order: 'asc' },
  { column: 'id', order: 'asc' },
];
const NEWS_ORDER = [
  { column: 'publishedAt', order: 'desc' },
  { column: 'id', order: 'desc' },
];

/** Keeps the articles in `language`, and the English ones that have no translation into it. */
function filterByLanguage(query, language) {
  query.where((condition) =>
    condition
      .where({ language })
      .orWhere((fallback) =>
        fallback
          .where({ language: FALLBACK_LANGUAGE })
          .whereNotExists((subquery) =>
            subquery
              .from({ translations: 'articles' })
              .whereColumn('translations.slug', 'articles.slug')
              .where('translations.language', language),
          ),
      ),
  );
}

/** `city` keeps the articles about that city and those about no particular city. */
export function listArticles(connection, language, { type, audience, topic, city, ...paging }) {
  const query = connection('articles')
    .select(SUMMARY_COLUMNS)
    .modify(filterByLanguage, language)
    .modify(applyArticleFilters, { type, audience, topic, city });
  return fetchPage(query, paging, type === 'news' ? NEWS_ORDER : TOPIC_ORDER);
}

/** Knex modifier for the filters of `GET /articles`. An audience excludes the help on the app. */
export function applyArticleFilters(query, { type, audience, topic, city }) {
  if (type) {
    query.where({ type });
  }
  if (audience) {
    query.whereIn('type', TYPES_BY_AUDIENCE[audience]).whereNot({ topic: 'app' });
  }
  if (topic) {
    query.where({ topic });
  }
  if (city) {
    query.where((condition) => condition.where({ city }).orWhereNull('city'));
  }
}

/** Lists the articles of all languages, newest first. */
export function listAllArticles(connection, paging) {
  return fetchPage(
    connection('articles').select(SUMMARY_COLUMNS),
    paging,
    sortNewestFirst('articles'),
  );
}

/** Returns whole rows: every article that is not news, then the `newsCount` latest news. */
export async function listFullArticles(connection, language, newsCount) {
  const selectArticles = () => connection('articles').modify(filterByLanguage, language);
  const articles = await selectArticles().whereNot({ type: 'news' }).orderBy(TOPIC_ORDER);
  const news = await selectArticles().where({ type: 'news' }).orderBy(NEWS_ORDER).limit(newsCount);
  return [...articles, ...news];
}

/** Returns the summary rows of `articleIds`, in that order. */
export async function findArticleSummaries(connection, articleIds) {
  const rows = await connection('articles').select(SUMMARY_COLUMNS).whereIn('id', articleIds);
  return sortBy(rows, (row) => articleIds.indexOf(row.id));
}

export function findArticle(connection, articleId) {
  return connection('articles').where({ id: articleId }).first();
}

export function lockArticle(transaction, articleId) {
  return findArticle(transaction, articleId).forUpdate();
}

export function findTranslation(connection, slug, language) {
  return connection('articles')
    .where({ slug })
    .orderByRaw('language = ? DESC, language = ? DESC', [language, FALLBACK_LANGUAGE])
    .first();
}

function convertToRow(article) {
  return {
    ...article,
    topicIndex: ARTICLE_TOPICS.indexOf(article.topic),
    readingMinutes: estimateReadingMinutes(article),
    tags: JSON.stringify(article.tags),
    linkedListingIds: JSON.stringify(article.linkedListingIds),
  };
}

export function insertArticle(connection, { publishedAt = new Date(), ...article }) {
  return insertRow(connection, 'articles', {
    ...convertToRow(article),
    publishedAt,
    updatedAt: publishedAt,
  });
}

export function updateArticle(connection, articleId, article) {
  return connection('articles')
    .where({ id: articleId })
    .update({ ...convertToRow(article), updatedAt: new Date() });
}

export function deleteArticle(connection, articleId) {
  return connection('articles').where({ id: articleId }).delete();
}
