import { useTranslation } from 'react-i18next';
import { ListingCard } from '../../components/catalog/ListingCard';
import { ArticleContent } from '../../components/guide/ArticleContent';
import { PhotoPager } from '../../components/media/PhotoPager';
import { CoverQueryView, CoverScreen, IconButton, Notice, Section } from '../../components/ui';
import { useArticle } from '../../hooks/guide/useArticles';
import { useShareLink } from '../../hooks/useShareLink';
import { describeArticle, getArticleArtwork } from '../../utils/articleText';
import { formatDate, getTurkeyDate } from '../../utils/dates';
import { joinDetails } from '../../utils/format';

function ArticleDetail({ article, onRefresh }) {
  const { t, i18n } = useTranslation('guide');
  const shareLink = useShareLink();
  const { title, summary, body, photo, linkedListings } = article;
  const isNews = article.type === 'news';
  const date = formatDate(
    getTurkeyDate(isNews ? article.publishedAt : article.updatedAt),
    'D MMM YYYY',
  );

  return (
    <CoverScreen
      title={title}
      cover={
        <PhotoPager photos={photo ? [photo.url] : []} illustration={getArticleArtwork(article)} />
      }
      actions={
        <IconButton
          variant="surface"
          icon="share-outline"
          label={t('common:share')}
          onPress={() => shareLink({ lines: [title, summary], path: `/articles/${article.slug}` })}
        />
      }
      onRefresh={onRefresh}
    >
      {article.language !== i18n.language && (
        <Notice tone="neutral" icon="language" text={t(`shownIn.${article.language}`)} />
      )}
      <ArticleContent
        overline={joinDetails(describeArticle(article), date)}
        title={title}
        summary={summary}
        body={body}
      />
      {linkedListings.length > 0 && (
        <Section title={t('linkedListings')}>
          {linkedListings.map((listing) => (
            <ListingCard key={listing.id} listing={listing} />
          ))}
        </Section>
      )}
      {!isNews && article.topic !== 'app' && <Notice text={t('disclaimer', { date })} />}
    </CoverScreen>
  );
}

export function ArticleScreen({ route }) {
  const { t } = useTranslation('guide');
  const query = useArticle(route.params.articleId);
  return (
    <CoverQueryView query={query} title={t('article')}>
      {(article) => <ArticleDetail article={article} onRefresh={query.refetch} />}
    </CoverQueryView>
  );
}
