import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/dates';
import { MAX_STAY_DAYS } from '../../utils/stayRule';
import { Card, Column, Notice, Text } from '../ui';
import { UsageBar } from './UsageBar';

const DATE_PATTERN = 'D MMMM YYYY';

/** `result` is what `calculateStay` returns. */
export function StayResultCard({ result }) {
  const { t } = useTranslation('tools');
  const { usedDayCount, availableDayCount, lastDate, nextEntryDate, overstayDate } = result;
  return (
    <Card aria-live="polite">
      <Column gap={2}>
        <Text variant="hero" color={lastDate ? 'primary' : 'danger'}>
          {t('stay.days', { count: availableDayCount })}
        </Text>
        <Text variant="bodyStrong">
          {t(lastDate ? 'stay.until' : 'stay.nextEntry', {
            date: formatDate(lastDate ?? nextEntryDate, DATE_PATTERN),
          })}
        </Text>
      </Column>
      <UsageBar ratio={usedDayCount / MAX_STAY_DAYS} color={lastDate ? 'brand' : 'danger'} />
      <Text variant="caption" color="textMuted">
        {t('stay.used', { used: usedDayCount })}
      </Text>
      {overstayDate && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          text={t('stay.overstay', { date: formatDate(overstayDate, DATE_PATTERN) })}
        />
      )}
    </Card>
  );
}
