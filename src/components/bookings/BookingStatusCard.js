import { useTranslation } from 'react-i18next';
import { describeBookingDates } from '../../utils/bookingText';
import { formatDateTime } from '../../utils/dates';
import { StatusTimeline } from '../requests/StatusTimeline';
import { Card, Notice, Row, StatusBadge, Text } from '../ui';

const FAILURE_STATUSES = ['declined', 'cancelled'];

export function BookingStatusCard({ booking }) {
  const { t } = useTranslation('bookings');
  const { status, closedAt, closedBy } = booking;
  const steps = [
    { label: t('timeline.requested'), instant: booking.createdAt },
    { label: t('timeline.confirmed'), instant: booking.confirmedAt },
    { label: t('timeline.completed'), instant: status === 'completed' ? closedAt : null },
  ];
  const failure = FAILURE_STATUSES.includes(status) && {
    label: t(`timeline.${status}`, { context: closedBy }),
    instant: closedAt,
  };

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text role="heading" variant="section">
          {describeBookingDates(booking)}
        </Text>
        <StatusBadge namespace="bookings" status={status} />
      </Row>
      <StatusTimeline steps={steps} failure={failure} formatInstant={formatDateTime} />
      {status === 'requested' && (
        <Notice
          tone="warning"
          icon="time-outline"
          text={t('answerDue', { time: formatDateTime(booking.expiresAt) })}
        />
      )}
      {booking.reason && <Notice tone="danger" icon="alert-circle-outline" text={booking.reason} />}
    </Card>
  );
}
