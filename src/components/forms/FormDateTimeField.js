import { useController } from 'react-hook-form';
import { Column, DateTimeField } from '../ui';

/** A DateTimeField bound to react-hook-form, which shares the width of its Row. */
export function FormDateTimeField({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Column fill>
      <DateTimeField
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
        {...props}
      />
    </Column>
  );
}
