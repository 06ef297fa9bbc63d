import { useController } from 'react-hook-form';
import { createLengthRules } from '../../utils/forms';
import { TextField } from './TextField';

/**
 * A TextField bound to react-hook-form. `limits` is an entry of LIMITS. Text beyond its
 * `maxLength` is refused with a message, never cut off.
 */
export function FormTextField({ control, name, limits, rules, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: limits ? createLengthRules(limits) : rules });
  const counter =
    props.multiline && limits ? `${[...value].length}/${limits.maxLength}` : undefined;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      counter={counter}
      {...props}
    />
  );
}
