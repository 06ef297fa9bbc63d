import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

const TONES = {
  pending: 'warning',
  requested: 'warning',
  sent: 'warning',
  approved: 'success',
  active: 'success',
  confirmed: 'success',
  accepted: 'success',
  arrived: 'success',
  rejected: 'danger',
  declined: 'danger',
};

/** The status of a listing, booking, taxi request or ad. `namespace` holds its `statuses` labels. */
export function StatusBadge({ namespace, status }) {
  const { t } = useTranslation(namespace);
  return <Badge tone={TONES[status] ?? 'neutral'} label={t(`statuses.${status}`)} />;
}
