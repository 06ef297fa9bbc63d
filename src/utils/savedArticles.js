import { tokenizeText } from './searchText';

const TYPES_BY_AUDIENCE = {
  tourist: ['guide', 'faqTourist'],
  resident: ['faqResident'],
  relocation: ['relocation'],
};
const HEADLINE_WEIGHT = 4;
const MIN_STEM_LENGTH = 3;
// Results that score less than this share of the best result are dropped.
const MIN_SCORE_RATIO = 0.25;

function joinWords(...texts) {
  return ` ${tokenizeText(texts.join(' ')).join(' ')} `;
}

/** Adds the normalized text that the offline search reads. */
export function addArticleWords(article) {
  return {
    ...article,
    headlineWords: joinWords(article.title, ...article.tags),
    bodyWords: joinWords(article.summary, article.body),
  };
}

/** A word matches by its first three quarters, which covers most inflections. A short one matches whole. */
function getWordPattern(word) {
  return word.length < MIN_STEM_LENGTH
    ? ` ${word} `
    : ` ${word.slice(0, Math.max(MIN_STEM_LENGTH, Math.floor(word.length * 0.75)))}`;
}

/** Returns the score of `word` for each article. It counts for less the more articles contain it. */
function scoreWord(articles, word) {
  const pattern = getWordPattern(word);
  const weights = articles.map(
    ({ headlineWords, bodyWords }) =>
      (headlineWords.includes(pattern) ? HEADLINE_WEIGHT : 0) +
      (bodyWords.includes(pattern) ? 1 : 0),
  );
  const rarity = 1 / Math.log(2 + weights.filter(Boolean).length);
  return weights.map((weight) => weight * rarity);
}

function rankArticles(articles, q) {
  const scoresByWord = tokenizeText(q).map((word) => scoreWord(articles, word));
  const ranking = articles
    .map((article, index) => ({
      article,
      score: scoresByWord.reduce((total, scores) => total + scores[index], 0),
    }))
    .sort((first, second) => second.score - first.score);
  return ranking
    .filter(({ score }) => score > ranking[0].score * MIN_SCORE_RATIO)
    .map(({ article }) => article);
}

/** Answers the parameters of `GET /articles` from the saved content. */
export function selectSavedArticles({ articles }, { q, type, audience, topic, city }) {
  const matches = articles.filter(
    (article) =>
      (!type || article.type === type) &&
      (!audience ||
        (TYPES_BY_AUDIENCE[audience].includes(article.type) && article.topic !== 'app')) &&
      (!topic || article.topic === topic) &&
      (!city || !article.city || article.city === city),
  );
  return q ? rankArticles(matches, q) : matches;
}
