import { Column } from './Column';
import { Text } from './Text';

/** A value below its label. Without a value, it renders nothing. */
export function Fact({ label, value, fill }) {
  if (!value) {
    return null;
  }
  return (
    <Column accessible fill={fill}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text selectable variant="bodyStrong">
        {value}
      </Text>
    </Column>
  );
}
