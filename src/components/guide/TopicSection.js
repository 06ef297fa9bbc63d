import { useTranslation } from 'react-i18next';
import { useOpenArticle } from '../../hooks/guide/useOpenArticle';
import { formatReadingTime, getArticleArtwork } from '../../utils/articleText';
import { Carousel, CoverCard, RowGroup, Section } from '../ui';
import { ArticleRow } from './ArticleRow';

/** City guides are shown with their covers, and other topics as rows. */
export function TopicSection({ topic, articles }) {
  const { t } = useTranslation('guide');
  const openArticle = useOpenArticle();
  return (
    <Section title={t(`topics.${topic}`)}>
      {topic === 'sights' ? (
        <Carousel>
          {articles.map((article) => (
            <CoverCard
              key={article.id}
              image={article.photo?.thumbUrl ?? getArticleArtwork(article)}
              title={article.title}
              subtitle={formatReadingTime(article)}
              onPress={() => openArticle(article)}
            />
          ))}
        </Carousel>
      ) : (
        <RowGroup>
          {articles.map((article) => (
            <ArticleRow key={article.id} article={article} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
