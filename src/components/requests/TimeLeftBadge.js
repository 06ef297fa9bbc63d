import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/useCountdown';
import { Badge } from '../ui';

export function TimeLeftBadge({ expiresAt }) {
  const { t } = useTranslation('business');
  const minutes = Math.ceil(useCountdown(Date.parse(expiresAt)) / 60);
  const label =
    minutes < 60
      ? t('requests.minutesLeft', { minutes })
      : t('requests.hoursLeft', { hours: Math.floor(minutes / 60) });
  return <Badge tone="warning" label={label} />;
}
