import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '../ui';

export function AddBusinessLink() {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  return (
    <WriteButton
      variant="link"
      label={t('add')}
      onPress={() => navigation.navigate('AddBusiness')}
    />
  );
}
