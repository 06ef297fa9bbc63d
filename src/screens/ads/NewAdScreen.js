import { useTranslation } from 'react-i18next';
import { AdForm } from '../../components/ads/AdForm';

export function NewAdScreen({ navigation }) {
  const { t } = useTranslation('ads');
  return <AdForm title={t('new')} onSaved={() => navigation.popTo('MyAds')} />;
}
