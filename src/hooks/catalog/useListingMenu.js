import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showActions } from '../../modals/ActionsModal';
import { useSendToChatAction } from '../chat/useSendToChatAction';
import { useReportAction } from '../useReportAction';

/** Returns a function that opens the overflow menu of `listing`. */
export function useListingMenu(listing) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportAction = useReportAction({ targetType: 'listing', targetId: listing.id });
  const chatAction = useSendToChatAction({ kind: 'listing', targetId: listing.id });
  const driverAction = {
    icon: 'car',
    label: t('catalog:driver.title'),
    onPress: () => navigation.navigate('ShowToDriver', { listingId: listing.id }),
  };

  return () =>
    showActions({ title: listing.displayName, actions: [chatAction, driverAction, reportAction] });
}
