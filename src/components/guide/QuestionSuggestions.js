import { useTranslation } from 'react-i18next';
import { Icon, ListRow, RowGroup, Section } from '../ui';

const QUESTION_KEYS = ['airport', 'permit', 'water', 'doctor'];

export function QuestionSuggestions({ onSelect }) {
  const { t } = useTranslation('guide');
  return (
    <Section title={t('search.popular')}>
      <RowGroup>
        {QUESTION_KEYS.map((key) => t(`search.questions.${key}`)).map((question) => (
          <ListRow
            key={question}
            leading={<Icon name="help-circle-outline" color="primary" />}
            title={question}
            trailing={null}
            onPress={() => onSelect(question)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
