import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const STATUS_TONES = { pending: 'warning', rejected: 'danger' };

/** Marks a photo that is not public. */
export function PhotoStatusBadge({ status, style }) {
  const { t } = useTranslation('gallery');
  return (
    status !== 'approved' && (
      <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} style={style} />
    )
  );
}
