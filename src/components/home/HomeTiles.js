import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HOME_TILES } from '../../constants/menus';
import { IconTile, Text, Touchable } from '../ui';

export function HomeTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.grid}>
      {HOME_TILES.map(({ icon, color, labelKey, route, params }) => (
        <Touchable
          key={labelKey}
          style={styles.tile}
          onPress={() => navigation.navigate(route, params)}
        >
          <IconTile icon={icon} color={color} size={50} />
          <Text variant="small" align="center" maxFontSizeMultiplier={1.3}>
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
