import { useTranslation } from 'react-i18next';
import {
  FEATURED_CARD_HEIGHT,
  FeaturedArticleCard,
} from '../../components/guide/FeaturedArticleCard';
import { GuideTools } from '../../components/guide/GuideTools';
import { NoArticles } from '../../components/guide/NoArticles';
import { TopicSection } from '../../components/guide/TopicSection';
import {
  Column,
  HeadedList,
  IconButton,
  Screen,
  SegmentedControl,
  Skeleton,
  SkeletonList,
} from '../../components/ui';
import { useArticleTopics } from '../../hooks/guide/useArticles';
import { useSegmentParam } from '../../hooks/useSegmentParam';
import { radii } from '../../theme';

const AUDIENCES = ['tourist', 'resident', 'relocation'];

export function GuideScreen({ navigation }) {
  const { t } = useTranslation('guide');
  const segments = useSegmentParam(AUDIENCES, (audience) => t(`audiences.${audience}`));
  const query = useArticleTopics({ audience: segments.value });
  const featuredArticle = query.data?.[0]?.articles[0];

  function renderTopic({ id, articles }) {
    const otherArticles = articles.filter((article) => article !== featuredArticle);
    return otherArticles.length > 0 && <TopicSection topic={id} articles={otherArticles} />;
  }

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          variant="header"
          icon="search"
          label={t('search.title')}
          onPress={() => navigation.navigate('GuideSearch')}
        />
      }
      headerContent={<SegmentedControl isInHeader {...segments} />}
    >
      <HeadedList
        key={featuredArticle?.id}
        query={query}
        header={
          <Column gap={12}>
            {query.isLoading && <Skeleton height={FEATURED_CARD_HEIGHT} radius={radii.card} />}
            {featuredArticle && <FeaturedArticleCard article={featuredArticle} />}
            <GuideTools />
          </Column>
        }
        skeleton={<SkeletonList count={4} isPadded={false} />}
        renderItem={renderTopic}
        empty={<NoArticles />}
      />
    </Screen>
  );
}
