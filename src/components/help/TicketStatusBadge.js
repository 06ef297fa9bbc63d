import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const TONES = { open: 'warning', answered: 'success', closed: 'neutral' };

export function TicketStatusBadge({ status }) {
  const { t } = useTranslation('help');
  return <Badge tone={TONES[status]} label={t(`statuses.${status}`)} />;
}
