import { useArticles } from '../../hooks/guide/useArticles';
import { ArticleSearchResults } from './ArticleSearchResults';

export function QuestionAnswers({ q }) {
  return <ArticleSearchResults q={q} query={useArticles({ q })} />;
}
