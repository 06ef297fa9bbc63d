import { useOpenArticle } from '../../hooks/guide/useOpenArticle';
import { formatReadingTime, getArticleIcon } from '../../utils/articleText';
import { ListRow } from '../ui';

export function ArticleRow({ article }) {
  const openArticle = useOpenArticle();
  return (
    <ListRow
      {...getArticleIcon(article)}
      title={article.title}
      subtitle={formatReadingTime(article)}
      onPress={() => openArticle(article)}
    />
  );
}
