import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GuideTools } from '../../components/guide/GuideTools';
import { HomeHero } from '../../components/home/HomeHero';
import { HomeSections } from '../../components/home/HomeSections';
import { HomeTiles } from '../../components/home/HomeTiles';
import { Column, OfflineBanner, ScreenStatusBar } from '../../components/ui';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { queryClient } from '../../services/queryClient';
import { createThemedStyles } from '../../theme';

// Past this scroll offset, a solid strip keeps the content from showing behind the status bar.
const STATUS_BAR_COVER_OFFSET = 16;

export function HomeScreen() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Column fill>
      <ScreenStatusBar isOverImage={!isScrolled} />
      <ScrollView
        ref={scrollRef}
        refreshControl={useRefreshControl(() => queryClient.refetchQueries({ type: 'active' }))}
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsScrolled(event.nativeEvent.contentOffset.y > STATUS_BAR_COVER_OFFSET)
        }
      >
        <HomeHero />
        <Column gap={18} style={styles.content}>
          <HomeTiles />
          <GuideTools />
          <HomeSections />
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
