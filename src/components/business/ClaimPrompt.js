import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { Card, ListRow } from '../ui';

export function ClaimPrompt({ listingId }) {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const { guardWrite, isOffline } = useWriteGuard();
  return (
    <Card isPadded={false}>
      <ListRow
        icon="storefront"
        title={t('claim.prompt')}
        subtitle={t('claim.promptHint')}
        disabled={isOffline}
        onPress={guardWrite(() => navigation.navigate('ClaimListing', { listingId }))}
      />
    </Card>
  );
}
