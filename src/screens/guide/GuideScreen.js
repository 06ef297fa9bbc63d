import { useTranslation } from 'react-i18next';
import { FeaturedArticleCard } from '../../components/guide/FeaturedArticleCard';
import { GuideTools } from '../../components/guide/GuideTools';
import { NoArticles } from '../../components/guide/NoArticles';
import { TopicSection } from '../../components/guide/TopicSection';
import { Column, IconButton, PagedList, Screen, SegmentedControl } from '../../components/ui';
import { useArticleTopics } from '../../hooks/guide/useArticles';
import { useSegmentParam } from '../../hooks/useSegmentParam';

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
      <PagedList
        key={segments.value}
        query={query}
        header={
          <Column gap={12}>
            {featuredArticle && <FeaturedArticleCard article={featuredArticle} />}
            <GuideTools />
          </Column>
        }
        renderItem={renderTopic}
        empty={<NoArticles />}
      />
    </Screen>
  );
}
