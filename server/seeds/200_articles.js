import fs from 'node:fs';
import path from 'node:path';
import matter from 'gray-matter';
import { compact } from 'lodash-es';
import { LANGUAGES } from '../src/i18n.js';
import { createArticle } from '../src/services/articleService.js';
import { seedNewRecords } from '../src/utils/seedData.js';

const ARTICLE_DIRECTORY = path.join(import.meta.dirname, 'data/articles');

/** Reads LANGUAGE/NUMBER_SLUG.md. The number orders the articles within their topic. */
function readArticles(language) {
  const directory = path.join(ARTICLE_DIRECTORY, language);
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.md'))
    .sort()
    .map((fileName) => {
      const { data, content } = matter.read(path.join(directory, fileName));
      const slug = path.parse(fileName).name.replace(/^\d+_/, '');
      return { ...data, slug, language, body: content.trim() };
    });
}

/** A landmark that a moderator has renamed or removed is left out. */
async function findLandmarkIds(transaction, city, names) {
  const listings = await transaction('listings')
    .where({ status: 'approved', city })
    .whereIn('name', names)
    .select('id', 'name')
    .orderBy('id');
  return compact(names.map((name) => listings.find((listing) => listing.name === name)?.id));
}

async function insertArticles(transaction, articles) {
  for (const { landmarks, ...article } of articles) {
    const linkedListingIds = landmarks
      ? await findLandmarkIds(transaction, article.city, landmarks)
      : [];
    await createArticle(transaction, { ...article, linkedListingIds });
  }
}

export async function seed(knex) {
  const languages = LANGUAGES.filter((language) =>
    fs.existsSync(path.join(ARTICLE_DIRECTORY, language)),
  );
  await seedNewRecords(knex, {
    seedName: 'articles',
    records: languages.flatMap(readArticles),
    getKey: ({ language, slug }) => `${language}/${slug}`,
    insertRecords: insertArticles,
  });
}
