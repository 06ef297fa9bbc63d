import { useTranslation } from 'react-i18next';
import { NoArticles } from '../../components/guide/NoArticles';
import { QuestionAnswers } from '../../components/guide/QuestionAnswers';
import { QuestionRow } from '../../components/guide/QuestionRow';
import {
  PagedList,
  RowGroup,
  Screen,
  SearchField,
  Section,
  SegmentedControl,
} from '../../components/ui';
import { useArticleTopics } from '../../hooks/guide/useArticles';
import { useSearchText } from '../../hooks/useSearchText';
import { useSegmentParam } from '../../hooks/useSegmentParam';

const FILTERS_BY_SEGMENT = {
  tourist: { audience: 'tourist', type: 'faqTourist' },
  resident: { audience: 'resident' },
  app: { topic: 'app' },
};

export function FaqScreen() {
  const { t } = useTranslation('guide');
  const { text, setText, q } = useSearchText();
  const segments = useSegmentParam(Object.keys(FILTERS_BY_SEGMENT), (segment) =>
    t(`audiences.${segment}`),
  );
  const query = useArticleTopics(FILTERS_BY_SEGMENT[segments.value]);

  const headerContent = (
    <>
      <SearchField placeholder={t('search.placeholder')} value={text} onChangeText={setText} />
      {!q && <SegmentedControl isInHeader {...segments} />}
    </>
  );

  return (
    <Screen title={t('faq')} headerContent={headerContent}>
      {q ? (
        <QuestionAnswers q={q} />
      ) : (
        <PagedList
          key={query.data?.[0]?.articles[0].id}
          query={query}
          renderItem={({ id, articles }) => (
            <Section title={t(`topics.${id}`)}>
              <RowGroup>
                {articles.map((article) => (
                  <QuestionRow key={article.id} article={article} />
                ))}
              </RowGroup>
            </Section>
          )}
          empty={<NoArticles />}
        />
      )}
    </Screen>
  );
}
