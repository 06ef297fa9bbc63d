import { useNavigation } from '@react-navigation/native';

export function useOpenArticle() {
  const navigation = useNavigation();
  return (article) => navigation.navigate('Article', { articleId: article.id });
}
