import { useTranslation } from 'react-i18next';
import { PhotoOverlay } from '../../components/gallery/PhotoOverlay';
import { PhotoViewer } from '../../components/media/PhotoViewer';
import { CoverQueryView } from '../../components/ui';
import { useGalleryPhoto, useGalleryPhotos } from '../../hooks/gallery/useGallery';

function GalleryViewer({ photos, ...props }) {
  return (
    <PhotoViewer
      photos={photos}
      renderOverlay={({ index, showsDetails }) => (
        <PhotoOverlay photo={photos[index]} showsDetails={showsDetails} />
      )}
      {...props}
    />
  );
}

function SinglePhotoViewer({ photoId }) {
  const { t } = useTranslation('gallery');
  return (
    <CoverQueryView query={useGalleryPhoto(photoId)} title={t('photo')}>
      {(photo) => <GalleryViewer photos={[photo]} />}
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
    <GalleryViewer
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
