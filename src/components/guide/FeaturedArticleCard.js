import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useOpenArticle } from '../../hooks/guide/useOpenArticle';
import { useColors } from '../../theme';
import { describeArticle, getArticleArtwork } from '../../utils/articleText';
import { Card, Picture, Text } from '../ui';

export const FEATURED_CARD_HEIGHT = 200;

export function FeaturedArticleCard({ article, subtitle = describeArticle(article) }) {
  const colors = useColors();
  const openArticle = useOpenArticle();
  return (
    <Card style={styles.card} onPress={() => openArticle(article)}>
      <Picture
        source={article.photo?.url ?? getArticleArtwork(article)}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[colors.transparent, colors.scrimStrong]}
        locations={[0.25, 0.85]}
        style={StyleSheet.absoluteFill}
      />
      <Text variant="section" color="white">
        {article.title}
      </Text>
      <Text variant="caption" color="white">
        {subtitle}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: FEATURED_CARD_HEIGHT, justifyContent: 'flex-end', gap: 2, paddingTop: 110 },
});
