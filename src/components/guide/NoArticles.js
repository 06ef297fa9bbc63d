import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, WriteButton } from '../ui';

export function NoArticles() {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  return (
    <EmptyState title={t('empty.title')} message={t('empty.message')}>
      <WriteButton label={t('help:askSupport')} onPress={() => navigation.navigate('NewTicket')} />
    </EmptyState>
  );
}
