import { Chip } from './Chip';
import { Field } from './Field';
import { Row } from './Row';

/** @param {{ options: { value: unknown, label: string, icon?: string }[] }} props One option is chosen. */
export function ChoiceField({ options, value, onChange, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <Row wrap style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
