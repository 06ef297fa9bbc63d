import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Icon } from '../ui';

/** The symbol in the centre of a paused video. */
export function PlayIcon() {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.circle}>
        <Icon name="play" size={28} color="white" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  circle: {
    padding: 16,
    paddingLeft: 18,
    paddingRight: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
