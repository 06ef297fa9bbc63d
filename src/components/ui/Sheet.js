import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

function useAndroidBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

/**
 * The frame of a modal that `openModal` shows. Its content scrolls above `footer`. With `isTall`,
 * it fills the screen and `children` provide their own list.
 */
export function Sheet({ title, isTall = false, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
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
        role="dialog"
        aria-modal
        aria-label={title}
        entering={FadeInDown.duration(220)}
        onAccessibilityEscape={() => onClose()}
        style={[styles.sheet, isTall ? styles.fill : { paddingBottom: insets.bottom }]}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="section" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </Row>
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
  header: { paddingLeft: 16, paddingRight: 8, paddingVertical: 10 },
  content: { gap: 14, paddingHorizontal: 16, paddingBottom: 16 },
  footer: { gap: 8, paddingHorizontal: 16, paddingBottom: 16 },
}));
