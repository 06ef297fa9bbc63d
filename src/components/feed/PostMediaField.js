import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../constants/limits';
import { useServerConfig } from '../../hooks/account/useAccount';
import { pickVideo } from '../../modals/VideoSourceModal';
import { accents, createThemedStyles, radii } from '../../theme';
import { PhotoField } from '../media/PhotoField';
import { UploadOverlay } from '../media/UploadOverlay';
import { VideoPlayer } from '../media/VideoPlayer';
import { Card, Field, IconButton, ListRow, Notice } from '../ui';

function AddVideoRow({ onAdd }) {
  const { t } = useTranslation('media');
  const videoUpload = useServerConfig().data?.videoUpload;

  async function addVideo() {
    const video = await pickVideo(videoUpload);
    if (video) {
      onAdd(video);
    }
  }

  if (!videoUpload?.isEnabled) {
    return videoUpload && <Notice icon="videocam-off-outline" text={t('video.disabled')} />;
  }
  return (
    <Card isPadded={false}>
      <ListRow
        icon="videocam"
        color={accents.violet}
        title={t('video.add')}
        subtitle={t('video.limits', {
          seconds: videoUpload.maxSeconds,
          megabytes: videoUpload.maxMegabytes,
        })}
        onPress={addVideo}
      />
    </Card>
  );
}

/** A form field for up to 10 photos or one video. `uploads` is the form's `useUploads()`. */
export function PostMediaField({ control, name, uploads }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { field } = useController({ control, name });
  const video = field.value.find((file) => file.mimeType.startsWith('video/'));

  if (video) {
    return (
      <Field label={t('video.title')}>
        <View style={styles.preview}>
          <VideoPlayer uri={video.uri} />
          <UploadOverlay file={video} uploads={uploads} />
          <IconButton
            variant="overlay"
            icon="close"
            label={t('video.remove')}
            style={styles.removeButton}
            onPress={() => field.onChange([])}
          />
        </View>
      </Field>
    );
  }
  return (
    <>
      <PhotoField
        control={control}
        name={name}
        label={t('photos')}
        maxCount={LIMITS.PostInput.mediaIds.maxItems}
        uploads={uploads}
      />
      {field.value.length === 0 && <AddVideoRow onAdd={(file) => field.onChange([file])} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    height: 240,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.black,
  },
  removeButton: { position: 'absolute', top: 8, right: 8 },
}));
