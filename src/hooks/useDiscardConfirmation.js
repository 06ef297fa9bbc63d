import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../modals/ConfirmModal';

/** Asks before the screen closes while `hasUnsavedInput` is true. */
export function useDiscardConfirmation(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
