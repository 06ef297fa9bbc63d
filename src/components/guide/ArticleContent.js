import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Column, Text } from '../ui';
import { Markdown } from './Markdown';

/** The text of an article, as readers and the editor's preview show it. */
export function ArticleContent({ overline, title, summary, body }) {
  const styles = useStyles();
  return (
    <Column gap={6}>
      <Text variant="caption" color="textMuted">
        {overline}
      </Text>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <View style={styles.summary}>
        <Text selectable variant="article">
          {summary}
        </Text>
      </View>
      <Markdown text={body} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    marginTop: 8,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
}));
