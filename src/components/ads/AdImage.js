import { StyleSheet, View } from 'react-native';
import { AD_CATEGORIES } from '../../constants/ads';
import { getTint } from '../../theme';
import { Icon, Picture } from '../ui';

/** An ad's first photo, or the icon of its category. */
export function AdImage({ ad, iconSize = 44, style }) {
  if (ad.photos.length > 0) {
    return <Picture source={ad.photos[0].thumbUrl} style={style} />;
  }
  const { icon, color } = AD_CATEGORIES[ad.category];
  return (
    <View style={[styles.iconFrame, { backgroundColor: getTint(color) }, style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  iconFrame: { alignItems: 'center', justifyContent: 'center' },
});
