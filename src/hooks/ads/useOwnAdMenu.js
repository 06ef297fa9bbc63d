import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showActions } from '../../modals/ActionsModal';
import { showSuccessToast } from '../../services/toast';
import { accents } from '../../theme';
import { useDeleteAction } from '../useDeleteAction';
import { useIsOffline } from '../useIsOffline';
import { useDeleteAd, useMarkAdSold, useRenewAd } from './useAds';

const SELLABLE_STATUSES = ['active', 'expired'];
const RENEWABLE_STATUSES = [...SELLABLE_STATUSES, 'sold'];

/** Returns a function that opens the seller's menu for `ad`. */
export function useOwnAdMenu(ad, { onDeleted } = {}) {
  const { t } = useTranslation('ads');
  const navigation = useNavigation();
  const disabled = useIsOffline();
  const markSold = useMarkAdSold();
  const renewAd = useRenewAd();
  const deleteAd = useDeleteAd();
  const deleteAction = useDeleteAction({
    title: t('deleteTitle'),
    onDelete: () => deleteAd.mutate(ad.id, { onSuccess: onDeleted }),
  });
  const actions = [
    {
      icon: 'create',
      label: t('common:edit'),
      disabled,
      onPress: () => navigation.navigate('EditAd', { adId: ad.id }),
    },
    SELLABLE_STATUSES.includes(ad.status) && {
      icon: 'checkmark-circle',
      color: accents.green,
      label: t('markSold'),
      disabled,
      onPress: () => markSold.mutate(ad.id),
    },
    RENEWABLE_STATUSES.includes(ad.status) && {
      icon: 'refresh',
      color: accents.blue,
      label: t('renew'),
      disabled,
      onPress: () => renewAd.mutate(ad.id, { onSuccess: () => showSuccessToast(t('renewed')) }),
    },
    deleteAction,
  ];

  return () => showActions({ title: ad.title, actions });
}
