import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function RadioRow({ isSelected, ...props }) {
  const icon = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'primary' : 'textMuted'}
    />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={icon} {...props} />;
}
