import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '../ui';

export function WriteTipButton({ listingId, ...props }) {
  const { t } = useTranslation('tips');
  const navigation = useNavigation();
  return (
    <WriteButton
      icon="create-outline"
      label={t('write')}
      onPress={() => navigation.navigate('NewTip', { listingId })}
      {...props}
    />
  );
}
