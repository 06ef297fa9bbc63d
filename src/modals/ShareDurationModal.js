import { useTranslation } from 'react-i18next';
import { ListRow, Notice, RowGroup, Sheet } from '../components/ui';
import { LIMITS } from '../constants/limits';
import { openModal } from '../stores/modalStore';

function ShareDurationModal({ peerName, onClose }) {
  const { t } = useTranslation('chat');
  return (
    <Sheet title={t('location.share')} onClose={onClose}>
      <Notice icon="lock-closed-outline" text={t('location.explanation', { name: peerName })} />
      <RowGroup>
        {LIMITS.LocationShareInput.minutes.enum.map((minutes) => (
          <ListRow
            key={minutes}
            icon="time"
            title={t(`location.durations.${minutes}`)}
            onPress={() => onClose(minutes)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** @returns {Promise<number | undefined>} The duration of a location share in minutes. */
export function pickShareDuration(peerName) {
  return openModal(ShareDurationModal, { peerName });
}
