import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens an https URL in the in-app browser. */
export function useOpenWebPage() {
  const navigation = useNavigation();
  // A deep link can carry only strings, so it cannot supply `page` and frame a site of its choice.
  return (url) => navigation.navigate('WebPage', { page: { url } });
}
