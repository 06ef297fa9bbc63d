import { confirmAction } from '../modals/ConfirmModal';
import { useIsOffline } from './useIsOffline';

/** Returns a destructive entry of an overflow menu that asks before it calls `onConfirm`. */
export function useConfirmedAction({ icon, label, title, message, onConfirm }) {
  async function askForConfirmation() {
    if (await confirmAction({ title, message, confirmLabel: label })) {
      onConfirm();
    }
  }

  return {
    icon,
    label,
    isDestructive: true,
    disabled: useIsOffline(),
    onPress: askForConfirmation,
  };
}
