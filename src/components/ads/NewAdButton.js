import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { FloatingButton } from '../ui';

export function NewAdButton() {
  const { t } = useTranslation('ads');
  const navigation = useNavigation();
  const { guardWrite } = useWriteGuard();
  const openForm = guardWrite(() => navigation.navigate('NewAd'), { worksOffline: true });
  return <FloatingButton icon="add" label={t('new')} onPress={openForm} />;
}
