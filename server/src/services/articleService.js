import { randomUUID } from 'node:crypto';
import { compact, uniq } from 'lodash-es';
import { db, isDuplicateKeyError } from '../db.js';
import { assertFound, ConflictError } from '../errors.js';
import * as articleModel from '../models/articleModel.js';
import { replaceArticleTerms } from '../models/articleTermModel.js';
import { findListingSummaries } from '../models/listingModel.js';
import { assertListingsApproved, replacePhoto } from './editorService.js';
import { releaseMedia } from './mediaService.js';

const ID_PATTERN = /^\d+$/;
const DEFAULT_FIELDS = { tags: [], linkedListingIds: [], city: null, photoId: null };

function convertSlugError(error) {
  throw isDuplicateKeyError(error) ? new ConflictError('slugTaken', { field: 'slug' }) : error;
}

/** @param {string} key The id of one translation, or the slug that all translations share. */
export async function getArticle(key, language) {
  return assertFound(
    await (ID_PATTERN.test(key)
      ? articleModel.findArticle(db, key)
      : articleModel.findTranslation(db, key, language)),
  );
}

/** Adds `linkedListings`, the summary rows of the approved listings that each article links to. */
export async function addLinkedListings(articles) {
  const idLists = articles.map((article) => JSON.parse(article.linkedListingIds));
  const listings = await findListingSummaries(db, uniq(idLists.flat()));
  return articles.map((article, index) => ({
    ...article,
    linkedListings: compact(
      idLists[index].map((id) => listings.find((listing) => listing.id === id)),
    ),
  }));
}

export async function createArticle(transaction, input, userId) {
  const article = { ...DEFAULT_FIELDS, slug: `article-${randomUUID().slice(0, 8)}`, ...input };
  await assertListingsApproved(transaction, article.linkedListingIds, 'linkedListingIds');
  await replacePhoto(transaction, userId, null, article);
  const articleId = await articleModel.insertArticle(transaction, article).catch(convertSlugError);
  await replaceArticleTerms(transaction, articleId, article);
  return articleId;
}

export async function updateArticle(transaction, articleId, input, userId) {
  const previous = assertFound(await articleModel.lockArticle(transaction, articleId));
  const article = { ...DEFAULT_FIELDS, ...input };
  await assertListingsApproved(transaction, article.linkedListingIds, 'linkedListingIds');
  await replacePhoto(transaction, userId, previous, article);
  await articleModel.updateArticle(transaction, articleId, article).catch(convertSlugError);
  await replaceArticleTerms(transaction, articleId, article);
}

export async function deleteArticle(transaction, articleId) {
  const article = assertFound(await articleModel.lockArticle(transaction, articleId));
  await articleModel.deleteArticle(transaction, articleId);
  await releaseMedia(transaction, [article.photoId]);
}
