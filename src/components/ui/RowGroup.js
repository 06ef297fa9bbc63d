import { Children } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Card } from './Card';

/** A card that separates its rows with lines. */
export function RowGroup({ children, ...props }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.separated}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
