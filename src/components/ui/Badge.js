import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** @param {{ tone?: 'primary' | 'success' | 'warning' | 'danger' | 'neutral' }} props */
export function Badge({ label, icon, tone = 'primary', style }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="small" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
});
