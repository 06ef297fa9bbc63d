import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useColors } from '../../theme';
import { getCityArtwork } from '../../utils/artwork';
import { Card, Picture, Text } from '../ui';

export function CityTile({ area, onPress }) {
  const colors = useColors();
  return (
    <Card isPadded={false} style={styles.tile} onPress={onPress}>
      <Picture source={getCityArtwork(area.city)} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={[colors.transparent, colors.scrimStrong]} style={styles.caption}>
        <Text variant="cardTitle" color="white">
          {area.name}
        </Text>
      </LinearGradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '45%', flexGrow: 1, height: 100, justifyContent: 'flex-end' },
  caption: { paddingHorizontal: 12, paddingTop: 24, paddingBottom: 8 },
});
