import { useTranslation } from 'react-i18next';
import { Button, Column, IconTile, Row, Sheet, Text } from '../components/ui';
import { useDevice } from '../contexts/DeviceContext';
import { openModal } from '../stores/modalStore';

function PermissionModal({ icon, title, message, onClose }) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();

  function handleOpenSettings() {
    onClose();
    openSettings();
  }

  const buttons = (
    <>
      <Button label={t('openSettings')} onPress={handleOpenSettings} />
      <Button variant="surface" label={t('notNow')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={buttons} onClose={onClose}>
      <Row gap={14}>
        <IconTile icon={icon} size={56} />
        <Column fill>
          <Text color="textMuted">{message}</Text>
        </Column>
      </Row>
    </Sheet>
  );
}

/** Explains why a denied permission is needed, and offers the system settings. */
export function explainPermission({ icon, title, message }) {
  return openModal(PermissionModal, { icon, title, message });
}
