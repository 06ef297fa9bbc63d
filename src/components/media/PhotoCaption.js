import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Text } from '../ui';

/** A pill of text that is readable above any image. */
export function PhotoCaption({ text, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.caption, style]}>
      <Text variant="small" color="white">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.scrimStrong,
    pointerEvents: 'none',
  },
}));
