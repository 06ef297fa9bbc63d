import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showActions } from '../../modals/ActionsModal';
import { useMember } from '../../stores/sessionStore';
import { useSendToChatAction } from '../chat/useSendToChatAction';
import { useIsOffline } from '../useIsOffline';
import { useReportAction } from '../useReportAction';

/** Returns a function that opens the overflow menu of `listing`. */
export function useListingMenu({ id: listingId, ownerId, displayName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const reportAction = useReportAction({ targetType: 'listing', targetId: listingId });
  const chatAction = useSendToChatAction({ kind: 'listing', targetId: listingId });
  const driverAction = {
    icon: 'car',
    label: t('catalog:driver.title'),
    onPress: () => navigation.navigate('ShowToDriver', { listingId }),
  };
  const editAction = {
    icon: 'create',
    label: t('business:edit'),
    disabled: useIsOffline(),
    onPress: () => navigation.navigate('ListingEditor', { listingId }),
  };
  const actions = [
    chatAction,
    driverAction,
    member?.role === 'moderator' && !ownerId && editAction,
    member?.id !== ownerId && reportAction,
  ];

  return () => showActions({ title: displayName, actions });
}
