import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { changeArea, useArea } from '../../hooks/catalog/useArea';
import { createThemedStyles, radii, shadows, useColors } from '../../theme';
import { getCityArtwork } from '../../utils/artwork';
import { getAreaName } from '../../utils/listingText';
import { Icon, Picture, Text, Touchable } from '../ui';
import { HomeTopBar } from './HomeTopBar';

const SEARCH_BAR_HEIGHT = 52;

export function HomeHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const area = useArea();
  const name = getAreaName(area);

  return (
    <View style={[styles.hero, { paddingTop: top + 6 }]}>
      <View style={styles.artwork}>
        <Picture
          source={getCityArtwork(area.city)}
          transition={200}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[colors.scrim, colors.transparent, colors.transparent, colors.scrimStrong]}
          locations={[0.1, 0.42, 0.5, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <HomeTopBar />
      <Touchable
        aria-label={t('catalog:changeCity', { name })}
        style={styles.city}
        onPress={changeArea}
      >
        <Text
          variant="hero"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.shrink}
        >
          {name}
        </Text>
        <Icon name="chevron-down" color="white" />
      </Touchable>
      <Touchable style={styles.searchBar} onPress={() => navigation.navigate('Search')}>
        <Icon name="search" color="primary" />
        <Text variant="input" color="textMuted" style={styles.shrink}>
          {t('home:search')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { paddingHorizontal: 16 },
  artwork: { ...StyleSheet.absoluteFill, bottom: SEARCH_BAR_HEIGHT / 2 },
  city: {
    minHeight: 44,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 8,
    marginTop: 116,
    marginBottom: 10,
  },
  shrink: { flexShrink: 1 },
  searchBar: {
    minHeight: SEARCH_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
