import { ARTWORK } from '../constants/artwork';
import { ARTICLE_TOPICS } from '../constants/guide';
import i18n from '../locales/i18n';
import { getCityArtwork } from './artwork';
import { joinDetails } from './format';

/** Returns `{ id, articles }` per topic, in the order in which the topics first appear. */
export function groupByTopic(articles) {
  const topics = [...new Set(articles.map((article) => article.topic))];
  return topics.map((topic) => ({
    id: topic,
    articles: articles.filter((article) => article.topic === topic),
  }));
}

export function getArticleArtwork({ artwork, city, topic }) {
  return ARTWORK[artwork] ?? (city ? getCityArtwork(city) : ARTWORK[ARTICLE_TOPICS[topic].cover]);
}

/** Returns the `icon` and `color` of an article's row. */
export function getArticleIcon({ icon, topic }) {
  return { icon: icon ?? ARTICLE_TOPICS[topic].icon, color: ARTICLE_TOPICS[topic].color };
}

export function formatReadingTime({ readingMinutes }) {
  return i18n.t('guide:readingTime', { minutes: readingMinutes });
}

/** Returns a line such as "Getting around · 2 min read". */
export function describeArticle(article) {
  const sectionKey = article.type === 'news' ? 'types.news' : `topics.${article.topic}`;
  return joinDetails(i18n.t(`guide:${sectionKey}`), formatReadingTime(article));
}
