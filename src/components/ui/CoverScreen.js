import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createThemedStyles, radii, useColors } from '../../theme';
import { BackButton } from './BackButton';
import { OfflineBanner } from './OfflineBanner';
import { Row } from './Row';
import { ScreenStatusBar } from './ScreenStatusBar';
import { Text } from './Text';

export const COVER_HEIGHT = 300;
const COLLAPSE_OFFSET = 170;

/**
 * A detail screen whose content slides over `cover`. The top bar turns solid and shows `title`
 * once the cover has scrolled away. `actions` are IconButtons of the surface variant.
 */
export function CoverScreen({ title, cover, actions, footer, onRefresh, children }) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);

  return (
    <View style={styles.screen}>
      <ScreenStatusBar isOverImage={!isCollapsed} />
      <View style={[styles.topBar, isCollapsed && styles.solidTopBar, { paddingTop: insets.top }]}>
        {!isCollapsed && (
          <LinearGradient
            colors={[colors.scrim, colors.transparent]}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Row style={styles.topBarContent}>
          <BackButton variant="surface" />
          <Text variant="cardTitle" numberOfLines={1} style={styles.title}>
            {isCollapsed && title}
          </Text>
          {actions}
        </Row>
        <OfflineBanner />
      </View>
      <ScrollView
        refreshControl={useRefreshControl(onRefresh)}
        scrollEventThrottle={32}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
      >
        <View style={styles.cover}>{cover}</View>
        <View style={[styles.content, { paddingBottom: insets.bottom + 24 }]}>{children}</View>
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  solidTopBar: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  topBarContent: { paddingHorizontal: 14, paddingVertical: 6 },
  title: { flex: 1 },
  cover: { height: COVER_HEIGHT },
  content: {
    gap: 18,
    marginTop: -radii.sheet,
    paddingHorizontal: 16,
    paddingTop: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
