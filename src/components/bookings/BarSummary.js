import { Text } from '../ui';

/** The text beside the button of a bottom bar. */
export function BarSummary({ title, subtitle }) {
  return (
    <>
      {title && <Text variant="section">{title}</Text>}
      <Text variant="caption" color="textMuted">
        {subtitle}
      </Text>
    </>
  );
}
