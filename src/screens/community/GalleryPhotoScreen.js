import { useTranslation } from 'react-i18next';
import { PhotoViewer } from '../../components/gallery/PhotoViewer';
import { CoverQueryView } from '../../components/ui';
import { useGalleryPhoto, useGalleryPhotos } from '../../hooks/gallery/useGallery';

function SinglePhotoViewer({ photoId }) {
  const { t } = useTranslation('gallery');
  return (
    <CoverQueryView query={useGalleryPhoto(photoId)} title={t('photo')}>
      {(photo) => <PhotoViewer photos={[photo]} />}
    </CoverQueryView>
  );
}

function PhotoListViewer({ photoId, scope, city }) {
  const { data: photos = [], hasNextPage, fetchNextPage } = useGalleryPhotos({ scope, city });
  const initialIndex = photos.findIndex((photo) => photo.id === photoId);

  if (initialIndex === -1) {
    return <SinglePhotoViewer photoId={photoId} />;
  }
  return (
    // The key keeps the opened photo on screen when a refetch adds newer photos before it.
    <PhotoViewer
      key={initialIndex}
      photos={photos}
      initialIndex={initialIndex}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
    />
  );
}

/** A photo opened from the grid swipes through that grid's `scope`. A link opens only the photo. */
export function GalleryPhotoScreen({ route: { params } }) {
  return params.scope ? (
    <PhotoListViewer {...params} />
  ) : (
    <SinglePhotoViewer photoId={params.photoId} />
  );
}
