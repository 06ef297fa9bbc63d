import { Switch } from 'react-native';
import { useColors } from '../../theme';
import { ListRow } from './ListRow';

export function SwitchRow({ title, label = title, value, onValueChange, disabled, ...props }) {
  const colors = useColors();
  const toggle = (
    <Switch
      aria-label={label}
      value={value}
      disabled={disabled}
      onValueChange={onValueChange}
      thumbColor={colors.white}
      trackColor={{ true: colors.brand, false: colors.switchTrack }}
    />
  );
  return <ListRow title={title} trailing={toggle} {...props} />;
}
