import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useOpenArticle } from '../../hooks/guide/useOpenArticle';
import { useColors } from '../../theme';
import { describeArticle, getArticleArtwork } from '../../utils/articleText';
import { Card, Picture, Text } from '../ui';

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
        locations={[0.3, 0.95]}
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
  card: { minHeight: 200, justifyContent: 'flex-end', gap: 2, paddingTop: 110 },
});
