import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenArticle } from '../../hooks/guide/useOpenArticle';
import { getArticleIcon } from '../../utils/articleText';
import { Button, Column, Icon, ListRow, Text } from '../ui';

/** A question that expands to its short answer. */
export function QuestionRow({ article }) {
  const { t } = useTranslation('guide');
  const openArticle = useOpenArticle();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        {...getArticleIcon(article)}
        title={article.title}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column align="flex-start" style={styles.answer}>
          <Text selectable>{article.summary}</Text>
          <Button variant="link" label={t('fullAnswer')} onPress={() => openArticle(article)} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: 14, paddingBottom: 4 },
});
