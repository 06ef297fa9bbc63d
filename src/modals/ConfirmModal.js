import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { Text } from '../components/ui/Text';
import { openModal } from '../stores/modalStore';

function ConfirmModal({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onClose,
}) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onClose(true)}
      />
      <Button variant="surface" label={cancelLabel ?? t('cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={buttons} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
    </Sheet>
  );
}

/**
 * @param {{ title: string, message: string, confirmLabel: string, cancelLabel?: string,
 *   isDestructive?: boolean }} props
 * @returns {Promise<true | undefined>}
 */
export function confirmAction(props) {
  return openModal(ConfirmModal, props);
}
