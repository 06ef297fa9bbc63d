import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pickPhotos } from '../../modals/PhotoSourceModal';
import { createThemedStyles, radii } from '../../theme';
import { Field, Icon, Picture, Row, Spinner, Text, Touchable } from '../ui';
import { UploadOverlay } from './UploadOverlay';

/** A form field for up to `maxCount` photos. `uploads` is the form's `useUploads()`. */
export function PhotoField({ control, name, rules, maxCount, uploads, ...fieldProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name, rules });
  const photos = field.value;
  // Resizing the picked photos takes seconds, and a change made meanwhile would be overwritten.
  const [isPicking, setIsPicking] = useState(false);

  async function addPhotos() {
    setIsPicking(true);
    const pickedPhotos = await pickPhotos(maxCount - photos.length);
    setIsPicking(false);
    if (pickedPhotos.length > 0) {
      field.onChange([...photos, ...pickedPhotos]);
    }
  }

  return (
    <Field
      error={fieldState.error?.message}
      counter={maxCount > 1 && `${photos.length}/${maxCount}`}
      {...fieldProps}
    >
      <Row wrap>
        {photos.map((photo, index) => (
          <View key={photo.uri} style={styles.tile}>
            <Picture source={photo.uri} style={StyleSheet.absoluteFill} />
            <UploadOverlay file={photo} uploads={uploads} />
            <Touchable
              aria-label={t('media:removePhoto', { number: index + 1 })}
              disabled={isPicking}
              style={styles.removeButton}
              onPress={() => field.onChange(photos.filter((item) => item !== photo))}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color="white" />
              </View>
            </Touchable>
          </View>
        ))}
        {photos.length < maxCount && (
          <Touchable
            disabled={isPicking}
            isDimmed={false}
            style={[styles.tile, styles.addButton]}
            onPress={addPhotos}
          >
            {isPicking ? <Spinner /> : <Icon name="camera" size={26} color="primary" />}
            <Text variant="small" color="primary" align="center">
              {t('media:addPhoto')}
            </Text>
          </Touchable>
        )}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { width: '31.3%', aspectRatio: 1, overflow: 'hidden', borderRadius: radii.control },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 6,
    backgroundColor: colors.primaryTint,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 44,
    height: 44,
    alignItems: 'flex-end',
    padding: 5,
  },
  removeIcon: { padding: 4, borderRadius: radii.pill, backgroundColor: colors.scrimStrong },
}));
