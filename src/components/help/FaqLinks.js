import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useArticles } from '../../hooks/guide/useArticles';
import { ArticleRow } from '../guide/ArticleRow';
import { Button, InlineQueryView, RowGroup, Section, SkeletonList } from '../ui';

const ARTICLE_COUNT = 4;

export function FaqLinks() {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  return (
    <Section
      title={t('commonQuestions')}
      action={
        <Button
          variant="link"
          label={t('common:seeAll')}
          onPress={() => navigation.navigate('Faq', { segment: 'app' })}
        />
      }
    >
      <InlineQueryView
        query={useArticles({ topic: 'app', limit: ARTICLE_COUNT })}
        skeleton={<SkeletonList count={ARTICLE_COUNT} isPadded={false} />}
      >
        {(articles) => (
          <RowGroup>
            {articles.slice(0, ARTICLE_COUNT).map((article) => (
              <ArticleRow key={article.id} article={article} />
            ))}
          </RowGroup>
        )}
      </InlineQueryView>
    </Section>
  );
}
