import { insertRows } from '../db.js';
import { listArticleTerms } from '../utils/articleText.js';
import { applyArticleFilters } from './articleModel.js';

export async function replaceArticleTerms(transaction, articleId, article) {
  await transaction('articleTerms').where({ articleId }).delete();
  await insertRows(
    transaction,
    'articleTerms',
    listArticleTerms(article).map((term) => ({ ...term, articleId })),
  );
}

/** Returns one row per article and term that matches `keyword`, in any language. */
export function listTermMatches(connection, { stem, isPrefix }, filters) {
  return connection('articleTerms')
    .join('articles', 'articles.id', 'articleTerms.articleId')
    .where('term', 'like', isPrefix ? `${stem}%` : stem)
    .modify(applyArticleFilters, filters)
    .select('articleId', 'slug', 'language', 'term', 'weight');
}

export function listTermsByPrefix(connection, prefix) {
  return connection('articleTerms').distinct().where('term', 'like', `${prefix}%`).pluck('term');
}
