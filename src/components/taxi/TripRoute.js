import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { accents } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Icon, Row, Text } from '../ui';

function RouteLine({ icon, color, label, text }) {
  return (
    <Row accessible aria-label={`${label}: ${text}`} gap={10}>
      <Icon name={icon} size={13} color={color} />
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

/** The points of a trip are null once its member has deleted their account. */
export function TripRoute({ taxiRequest: { pickup, dropoff, when, isScheduled } }) {
  const { t } = useTranslation('taxi');
  return (
    <>
      <RouteLine
        icon="ellipse"
        color="primary"
        label={t('pickup')}
        text={pickup?.text ?? t('erased')}
      />
      <RouteLine
        icon="square"
        color={accents.coral}
        label={t('dropoff')}
        text={dropoff?.text ?? t('erased')}
      />
      {isScheduled && (
        <RouteLine icon="time" color="textMuted" label={t('time')} text={formatDateTime(when)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
