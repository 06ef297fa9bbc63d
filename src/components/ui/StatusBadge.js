import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

const TONES = {
  pending: 'warning',
  requested: 'warning',
  sent: 'warning',
  open: 'warning',
  approved: 'success',
  active: 'success',
  confirmed: 'success',
  accepted: 'success',
  arrived: 'success',
  answered: 'success',
  rejected: 'danger',
  declined: 'danger',
};

/** `namespace` is the translation namespace that holds the `statuses` labels. */
export function StatusBadge({ namespace, status }) {
  const { t } = useTranslation(namespace);
  return <Badge tone={TONES[status] ?? 'neutral'} label={t(`statuses.${status}`)} />;
}
