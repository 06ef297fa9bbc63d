import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @param {{ options: { value: string, label: string }[], isInHeader?: boolean }} props */
export function SegmentedControl({ options, value, onChange, isInHeader = false }) {
  const styles = useStyles();
  const idleColor = isInHeader ? 'onHeader' : 'neutral';

  return (
    <View role="tablist" style={[styles.track, isInHeader && styles.headerTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={styles.touchArea}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'primary' : idleColor}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.neutralTint },
  headerTrack: { backgroundColor: colors.headerTrack },
  touchArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.surface },
}));
