import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HOME_TILES } from '../../constants/menus';
import { typography } from '../../theme';
import { IconTile, Text, Touchable } from '../ui';

// At a larger share of the window's width, the longest Russian labels would touch or break.
const MAX_FONT_SIZE_SHARE = 0.034;

export function HomeTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const fontSize = Math.min(typography.small.fontSize * fontScale, width * MAX_FONT_SIZE_SHARE);
  const labelStyle = { fontSize, lineHeight: fontSize + 4 };

  return (
    <View style={styles.grid}>
      {HOME_TILES.map(({ icon, color, labelKey, route, params }) => (
        <Touchable
          key={labelKey}
          style={styles.tile}
          onPress={() => navigation.navigate(route, params)}
        >
          <IconTile icon={icon} color={color} size={50} />
          <Text variant="small" align="center" allowFontScaling={false} style={labelStyle}>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -8 },
  tile: { width: '25%', alignItems: 'center', gap: 5 },
});
