import { useQuery } from '@tanstack/react-query';
import { getArticle, listArticles } from '../../api/articles';
import { OFFLINE_QUERY } from '../../services/offlineCache';
import { groupByTopic } from '../../utils/articleText';
import { selectSavedArticles } from '../../utils/savedArticles';
import { usePagedQuery } from '../usePagedQuery';
import { useSavedFallback } from './useSavedCities';

/** Lists are kept for offline use, and searches are answered from a saved city. */
export function useArticles(params, options) {
  const query = usePagedQuery({
    queryKey: ['articles', 'list'],
    fetchPage: listArticles,
    params,
    ...(!params.q && OFFLINE_QUERY),
    ...options,
  });
  return useSavedFallback(query, (content) => selectSavedArticles(content, params));
}

/** Like `useArticles`, but `data` holds `{ id, articles }` per topic, where `id` is the topic. */
export function useArticleTopics(params) {
  const query = useArticles({ ...params, limit: 50 });
  return { ...query, data: query.data && groupByTopic(query.data) };
}

export function useArticle(idOrSlug) {
  const query = useQuery({
    queryKey: ['articles', 'detail', idOrSlug],
    queryFn: () => getArticle(idOrSlug),
    ...OFFLINE_QUERY,
  });
  return useSavedFallback(query, ({ articles }) =>
    articles.find(({ id, slug }) => id === idOrSlug || slug === idOrSlug),
  );
}
