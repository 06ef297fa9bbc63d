import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenArticle } from '../../hooks/guide/useOpenArticle';
import { describeArticle, getArticleIcon } from '../../utils/articleText';
import {
  Card,
  Column,
  EmptyState,
  IconTile,
  PagedList,
  Row,
  SkeletonList,
  Text,
  WriteButton,
} from '../ui';

/** Shows each result with its short answer. `onOpenResult` is called before an article opens. */
export function ArticleSearchResults({ q, query, onOpenResult }) {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const openArticle = useOpenArticle();

  function openResult(article) {
    onOpenResult?.();
    openArticle(article);
  }

  return (
    <PagedList
      query={query}
      skeleton={<SkeletonList shape="text" />}
      renderItem={(article, index) => (
        <Card onPress={() => openResult(article)}>
          <Row gap={12}>
            <IconTile {...getArticleIcon(article)} />
            <Column fill>
              <Text variant="cardTitle">{article.title}</Text>
              <Text variant="caption" color="textMuted">
                {describeArticle(article)}
              </Text>
            </Column>
          </Row>
          <Text numberOfLines={index === 0 ? undefined : 2}>{article.summary}</Text>
        </Card>
      )}
      empty={
        <EmptyState title={t('common:nothingFound')} message={t('search.empty', { q })}>
          <WriteButton
            label={t('help:askSupport')}
            onPress={() => navigation.navigate('NewTicket', { subject: q })}
          />
        </EmptyState>
      }
    />
  );
}
