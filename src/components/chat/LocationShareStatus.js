import { useTranslation } from 'react-i18next';
import { stopShare } from '../../services/locationSharing';
import { formatPositionAge, formatRemainingTime } from '../../utils/chatText';
import { Button, ListRow } from '../ui';

/** The remaining time of a running share, with Stop for its sender and the position's age for its recipient. */
export function LocationShareStatus({ share, remainingSeconds, style }) {
  const { t } = useTranslation('chat');
  const remainingTime = formatRemainingTime(remainingSeconds);
  return (
    <ListRow
      title={t('location.title')}
      subtitle={share.isOwn ? remainingTime : `${formatPositionAge(share)}\n${remainingTime}`}
      trailing={
        share.isOwn && (
          <Button
            isCompact
            variant="danger"
            label={t('location.stop')}
            onPress={() => stopShare(share)}
          />
        )
      }
      style={style}
    />
  );
}
