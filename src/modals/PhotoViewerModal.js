import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoCaption } from '../components/media/PhotoCaption';
import { PhotoViewer } from '../components/media/PhotoViewer';
import { IconButton, Row } from '../components/ui';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { openModal } from '../stores/modalStore';

function PhotoViewerModal({ sources, initialIndex, onClose }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  useAndroidBackButton(onClose);

  function renderTopBar({ index }) {
    return (
      <Row justify="space-between" style={[styles.topBar, { top: top + 6 }]}>
        <IconButton variant="overlay" icon="close" label={t('close')} onPress={onClose} />
        {sources.length > 1 && <PhotoCaption text={`${index + 1} / ${sources.length}`} />}
      </Row>
    );
  }

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={t('media:photos')}
      entering={FadeIn.duration(150)}
      onAccessibilityEscape={() => onClose()}
      style={StyleSheet.absoluteFill}
    >
      <StatusBar style="light" />
      <PhotoViewer
        photos={sources.map((url) => ({ url }))}
        initialIndex={initialIndex}
        renderOverlay={renderTopBar}
      />
    </Animated.View>
  );
}

/** Shows images full screen and uncropped, with swiping and zoom. */
export function showPhotos(sources, initialIndex) {
  return openModal(PhotoViewerModal, { sources, initialIndex });
}

const styles = StyleSheet.create({
  topBar: { position: 'absolute', left: 14, right: 14 },
});
