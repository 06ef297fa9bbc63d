import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useArticles } from '../../hooks/guide/useArticles';
import { useOpenArticle } from '../../hooks/guide/useOpenArticle';
import { getArticleArtwork } from '../../utils/articleText';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { SponsoredRow } from '../banners/SponsoredRow';
import { FeaturedArticleCard } from '../guide/FeaturedArticleCard';
import { Button, EmptyState, PagedList, SkeletonList, Text, ThumbnailCard } from '../ui';

function describeNews({ city, publishedAt }) {
  return joinDetails(city && getCityName(city), formatTimeAgo(publishedAt));
}

function NewsCard({ article }) {
  const openArticle = useOpenArticle();
  return (
    <ThumbnailCard
      image={article.photo?.thumbUrl ?? getArticleArtwork(article)}
      overline={describeNews(article)}
      title={article.title}
      onPress={() => openArticle(article)}
    >
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {article.summary}
      </Text>
    </ThumbnailCard>
  );
}

export function NewsList({ city }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  return (
    <PagedList
      query={useArticles({ type: 'news', city })}
      skeleton={<SkeletonList shape="thumbnail" />}
      renderItem={(article, index) => (
        <SponsoredRow index={index}>
          {index === 0 ? (
            <FeaturedArticleCard article={article} subtitle={describeNews(article)} />
          ) : (
            <NewsCard article={article} />
          )}
        </SponsoredRow>
      )}
      empty={
        <EmptyState
          artwork="messages"
          title={t('emptyNews.title')}
          message={t('emptyNews.message')}
        >
          <Button label={t('emptyNews.action')} onPress={() => navigation.navigate('Guide')} />
        </EmptyState>
      }
    />
  );
}
