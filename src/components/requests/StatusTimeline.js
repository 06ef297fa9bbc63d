import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text } from '../ui';

function getMarker({ instant, isFailure }) {
  if (isFailure) {
    return { name: 'close-circle', color: 'danger' };
  }
  return instant
    ? { name: 'checkmark-circle', color: 'primary' }
    : { name: 'ellipse-outline', color: 'switchTrack' };
}

/**
 * The progress of a booking or a taxi request. A step without `instant` has not happened yet.
 * `failure` replaces those steps.
 * @param {{ steps: { label: string, instant?: string }[], failure?: { label: string, instant: string } }} props
 */
export function StatusTimeline({ steps, failure, formatInstant }) {
  const visibleSteps = failure
    ? [...steps.filter(({ instant }) => instant), { ...failure, isFailure: true }]
    : steps;
  return (
    <Column gap={14}>
      {visibleSteps.map((step) => (
        <Row key={step.label} accessible gap={10}>
          <Icon size={24} {...getMarker(step)} />
          <Row wrap gap={2} justify="space-between" style={styles.text}>
            <Text color={step.instant ? 'text' : 'textMuted'}>{step.label}</Text>
            {step.instant && (
              <Text variant="caption" color="textMuted">
                {formatInstant(step.instant)}
              </Text>
            )}
          </Row>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
