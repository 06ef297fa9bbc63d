import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { BackButton } from './BackButton';
import { HeaderGradient } from './HeaderGradient';
import { OfflineBanner } from './OfflineBanner';
import { Row } from './Row';
import { Text } from './Text';

/**
 * The frame of a screen: header, offline banner and body.
 * @param {object} props
 * @param {boolean} [props.isTab] Shows a large title and no back button.
 * @param {React.ReactNode} [props.leading] Shown before the title.
 * @param {React.ReactNode} [props.actions] Shown after the title.
 * @param {React.ReactNode} [props.headerContent] A search field or segments below the title.
 */
export function Screen({ title, isTab = false, leading, actions, headerContent, children }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <HeaderGradient>
        <Row gap={4} style={[styles.titleBar, isTab && styles.tabTitleBar]}>
          {!isTab && <BackButton />}
          {leading}
          <Text
            role="heading"
            variant={isTab ? 'title' : 'section'}
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </Row>
        {headerContent && <View style={styles.headerContent}>{headerContent}</View>}
      </HeaderGradient>
      <OfflineBanner />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  titleBar: { minHeight: 58, paddingLeft: 6, paddingRight: 12 },
  tabTitleBar: { paddingLeft: 16 },
  title: { flex: 1 },
  headerContent: { gap: 10, paddingHorizontal: 16, paddingBottom: 14 },
  body: { flex: 1 },
}));
