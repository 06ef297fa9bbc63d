import { pickOption } from '../../modals/OptionModal';
import { Chip } from './Chip';

/** A filter chip that opens a list of `options`. It is highlighted unless the first is chosen. */
export function OptionChip({ title, label, options, value, onChange }) {
  const selectedOption = options.find((option) => option.value === value);
  const isSelected = selectedOption !== options[0];

  async function chooseOption() {
    const option = await pickOption({ title, options, value });
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <Chip
      label={isSelected || !label ? selectedOption.label : label}
      trailingIcon="chevron-down"
      isSelected={isSelected}
      onPress={chooseOption}
    />
  );
}
