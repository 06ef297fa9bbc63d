import { Column, Text } from '../ui';

export function StepHeading({ title, message }) {
  return (
    <Column gap={4}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}
