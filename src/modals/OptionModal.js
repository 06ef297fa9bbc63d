import { RadioRow } from '../components/ui/RadioRow';
import { RowGroup } from '../components/ui/RowGroup';
import { Sheet } from '../components/ui/Sheet';
import { openModal } from '../stores/modalStore';

function OptionModal({ title, options, value, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup role="radiogroup">
        {options.map((option) => (
          <RadioRow
            key={option.label}
            icon={option.icon}
            color={option.color}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => onClose(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/**
 * @param {{ title: string, value: unknown, options: { value: unknown, label: string,
 *   description?: string, icon?: string, color?: string }[] }} props
 * @returns {Promise<{ value: unknown } | undefined>} The chosen option.
 */
export function pickOption(props) {
  return openModal(OptionModal, props);
}
