import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeHero } from '../../components/home/HomeHero';
import { HomeTiles } from '../../components/home/HomeTiles';
import { TopSights } from '../../components/home/TopSights';
import { LatestTips } from '../../components/tips/LatestTips';
import { Column, OfflineBanner, ScreenStatusBar } from '../../components/ui';
import { useArea } from '../../hooks/catalog/useArea';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { queryClient } from '../../services/queryClient';
import { createThemedStyles } from '../../theme';

// Past this scroll offset, a solid strip keeps the content from showing behind the status bar.
const STATUS_BAR_COVER_OFFSET = 16;

export function HomeScreen() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { city } = useArea();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Column fill>
      <ScreenStatusBar isOverImage={!isScrolled} />
      <ScrollView
        refreshControl={useRefreshControl(() => queryClient.refetchQueries({ type: 'active' }))}
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsScrolled(event.nativeEvent.contentOffset.y > STATUS_BAR_COVER_OFFSET)
        }
      >
        <HomeHero />
        <Column gap={18} style={styles.content}>
          <HomeTiles />
          <TopSights />
          <LatestTips
            title={t('latestTips')}
            city={city}
            onSeeAll={() => navigation.navigate('Community', { segment: 'tips' })}
          />
        </Column>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarCover, { height: top }]} />}
      <OfflineBanner />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { padding: 16, paddingBottom: 24 },
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
}));
