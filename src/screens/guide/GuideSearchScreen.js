import { useTranslation } from 'react-i18next';
import { QuestionAnswers } from '../../components/guide/QuestionAnswers';
import { QuestionSuggestions } from '../../components/guide/QuestionSuggestions';
import { Screen, ScrollContent, SearchField } from '../../components/ui';
import { useSearchText } from '../../hooks/useSearchText';

export function GuideSearchScreen() {
  const { t } = useTranslation('guide');
  const { text, setText, q } = useSearchText();
  return (
    <Screen
      title={t('search.title')}
      headerContent={
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
        />
      }
    >
      {q ? (
        <QuestionAnswers q={q} />
      ) : (
        <ScrollContent>
          <QuestionSuggestions onSelect={setText} />
        </ScrollContent>
      )}
    </Screen>
  );
}
