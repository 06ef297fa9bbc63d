import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useDragToDismiss } from '../../hooks/useDragToDismiss';
import { createThemedStyles, radii } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/**
 * The frame of a modal that `openModal` shows. Its content scrolls above `footer`. With `isTall`,
 * it fills the screen and `children` provide their own list.
 */
export function Sheet({ title, isTall = false, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useDragToDismiss(onClose);
  useAndroidBackButton(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, { paddingTop: insets.top + 12 }]}
    >
      <Animated.View aria-hidden entering={FadeIn} style={styles.backdrop}>
        <Pressable focusable={false} style={styles.fill} onPress={() => onClose()} />
      </Animated.View>
      <Animated.View
        entering={FadeInDown.duration(220)}
        style={isTall ? styles.fill : styles.shrink}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => onClose()}
          style={[styles.sheet, isTall ? styles.fill : { paddingBottom: insets.bottom }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Row style={styles.header}>
                <Text role="heading" variant="section" style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          {isTall ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  header: { paddingLeft: 16, paddingRight: 8, paddingTop: 2, paddingBottom: 8 },
  content: { gap: 14, paddingHorizontal: 16, paddingBottom: 16 },
  footer: { gap: 8, paddingHorizontal: 16, paddingBottom: 16 },
}));
