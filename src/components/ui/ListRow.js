import { StyleSheet, View } from 'react-native';
import { Column } from './Column';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row with an `icon` tile or another `leading` element. A pressable row ends in a chevron by default. */
export function ListRow({
  icon,
  color,
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  onPress,
  style,
  ...props
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={color} /> : leading}
      <Column fill gap={1}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable style={[styles.row, style]} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
});
