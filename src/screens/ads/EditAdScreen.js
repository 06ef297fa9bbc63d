import { useTranslation } from 'react-i18next';
import { AdForm } from '../../components/ads/AdForm';
import { QueryScreen } from '../../components/ui';
import { useAd } from '../../hooks/ads/useAds';

export function EditAdScreen({ navigation, route }) {
  const { t } = useTranslation('ads');
  return (
    <QueryScreen query={useAd(route.params.adId)} title={t('edit')}>
      {(ad) => <AdForm title={t('edit')} ad={ad} onSaved={navigation.goBack} />}
    </QueryScreen>
  );
}
