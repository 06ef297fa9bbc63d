import { db } from '../db.js';
import * as articleModel from '../models/articleModel.js';
import { serializeArticle, serializeArticleSummary } from '../serializers/articleSerializer.js';
import { serializeListing } from '../serializers/listingSerializer.js';
import { searchAllTranslations, searchArticles } from '../services/articleSearchService.js';
import * as articleService from '../services/articleService.js';
import * as cityPackService from '../services/cityPackService.js';
import { applyEditorChange } from '../services/editorService.js';
import { getEditorEntry } from '../utils/editorEntry.js';
import { mapPage } from '../utils/paging.js';

export async function listArticles({ query, language }, response) {
  const page = await (query.q?.trim()
    ? searchArticles(language, query)
    : articleModel.listArticles(db, language, query));
  response.json(mapPage(page, serializeArticleSummary));
}

export async function listAllArticles({ query }, response) {
  const page = await (query.q?.trim()
    ? searchAllTranslations(query)
    : articleModel.listAllArticles(db, query));
  response.json(mapPage(page, serializeArticleSummary));
}

export async function getArticle({ params, language }, response) {
  const [article] = await articleService.addLinkedListings([
    await articleService.getArticle(params.id, language),
  ]);
  response.json(serializeArticle(article, language));
}

export async function getCityPack({ params, language }, response) {
  const { articles, listings } = await cityPackService.getCityPack(params.city, language);
  response.json({
    articles: articles.map((article) => serializeArticle(article, language)),
    listings: listings.map((listing) => serializeListing(listing, language)),
  });
}

export async function createArticle(request, response) {
  const id = await applyEditorChange(getEditorEntry(request, 'article'), (transaction) =>
    articleService.createArticle(transaction, request.body, request.user.id),
  );
  response.status(201).json({ id });
}

export async function updateArticle(request, response) {
  await applyEditorChange(getEditorEntry(request, 'article'), (transaction) =>
    articleService.updateArticle(transaction, request.params.id, request.body, request.user.id),
  );
  response.status(204).end();
}

export async function deleteArticle(request, response) {
  await applyEditorChange(getEditorEntry(request, 'article'), (transaction) =>
    articleService.deleteArticle(transaction, request.params.id),
  );
  response.status(204).end();
}
