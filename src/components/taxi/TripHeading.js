import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/useCountdown';
import { createThemedStyles } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { TimeLeftBadge } from '../requests/TimeLeftBadge';
import { Column, Row, StatusBadge, Text } from '../ui';

function ArrivalEstimate({ instant }) {
  const { t } = useTranslation('taxi');
  const minutes = Math.round(useCountdown(Date.parse(instant)) / 60);
  if (minutes > 60) {
    return t('arrivingAt', { time: formatDateTime(instant) });
  }
  return minutes > 0 ? t('arrivingIn', { count: minutes }) : t('arrivingNow');
}

export function TripHeading({ taxiRequest: { status, plate, expiresAt, estimatedArrivalAt } }) {
  const { t } = useTranslation('taxi');
  const styles = useStyles();
  return (
    <Column gap={6}>
      <Row wrap justify="space-between">
        <StatusBadge namespace="taxi" status={status} />
        {status === 'sent' && <TimeLeftBadge expiresAt={expiresAt} />}
        {plate && (
          <Text aria-label={`${t('plate')}: ${plate}`} variant="cardTitle" style={styles.plate}>
            {plate}
          </Text>
        )}
      </Row>
      <Text role="heading" aria-live="polite" variant="heading">
        {status === 'accepted' ? (
          <ArrivalEstimate instant={estimatedArrivalAt} />
        ) : (
          t(`headlines.${status}`)
        )}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plate: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1.5,
    borderColor: colors.text,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
}));
