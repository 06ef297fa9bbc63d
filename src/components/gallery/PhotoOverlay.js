import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../contexts/DeviceContext';
import { useDeletePhoto } from '../../hooks/gallery/useGallery';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useReportAction } from '../../hooks/useReportAction';
import { showActions } from '../../modals/ActionsModal';
import { showErrorToast } from '../../services/toast';
import { useMember } from '../../stores/sessionStore';
import { createThemedStyles } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { AuthorRow } from '../account/AuthorRow';
import { BackButton, Chip, Column, IconButton, Notice, Row, StatusBadge, Text } from '../ui';
import { ScreenStatusBar } from '../ui/ScreenStatusBar';

function PhotoActions({ photo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useDevice();
  const isOwnPhoto = useMember()?.id === photo.userId;
  const deletePhoto = useDeletePhoto(() => navigation.goBack());
  const deleteAction = useDeleteAction({
    title: t('gallery:deleteTitle'),
    onDelete: () => deletePhoto.mutate(photo.id),
  });
  const reportAction = useReportAction({ targetType: 'galleryPhoto', targetId: photo.id });

  function sharePhoto() {
    files
      .shareRemoteFile({
        fileName: `turkuaz-${photo.id}.jpg`,
        url: photo.url,
        mimeType: 'image/jpeg',
      })
      .catch(() => showErrorToast(t('gallery:shareFailed')));
  }

  return (
    <Row>
      <IconButton variant="overlay" icon="share-outline" label={t('share')} onPress={sharePhoto} />
      <IconButton
        variant="overlay"
        icon="ellipsis-horizontal"
        label={t('moreOptions')}
        onPress={() =>
          showActions({
            title: t('gallery:photo'),
            actions: [isOwnPhoto ? deleteAction : reportAction],
          })
        }
      />
    </Row>
  );
}

/** The viewer's controls and, with `showsDetails`, the photo's author, caption and place. */
export function PhotoOverlay({ photo, showsDetails }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <>
      <ScreenStatusBar isOverImage />
      <Row justify="space-between" style={[styles.topBar, { top: top + 6 }]}>
        <BackButton variant="overlay" />
        <PhotoActions photo={photo} />
      </Row>
      {showsDetails && (
        <Column gap={8} style={[styles.details, { paddingBottom: bottomInset + 12 }]}>
          <AuthorRow
            isOverImage
            author={photo.author}
            subtitle={joinDetails(getCityName(photo.city), formatTimeAgo(photo.createdAt))}
          />
          {photo.caption !== '' && <Text color="white">{photo.caption}</Text>}
          <Row wrap>
            {photo.listingId && (
              <Chip
                icon="location"
                label={photo.listingName}
                onPress={() => navigation.navigate('ListingDetail', { listingId: photo.listingId })}
              />
            )}
            {photo.status !== 'approved' && (
              <StatusBadge namespace="gallery" status={photo.status} />
            )}
          </Row>
          {photo.rejectReason && <Notice tone="danger" text={photo.rejectReason} />}
        </Column>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  topBar: { position: 'absolute', left: 14, right: 14 },
  details: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: 16,
    backgroundColor: colors.scrimStrong,
  },
}));
