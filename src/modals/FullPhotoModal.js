import { StyleSheet } from 'react-native';
import { Picture, Sheet } from '../components/ui';
import { openModal } from '../stores/modalStore';

function FullPhotoModal({ title, source, onClose }) {
  return (
    <Sheet isTall title={title} onClose={onClose}>
      <Picture source={source} contentFit="contain" style={styles.photo} />
    </Sheet>
  );
}

/** Shows an image without cropping it. */
export function showFullPhoto({ title, source }) {
  return openModal(FullPhotoModal, { title, source });
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
