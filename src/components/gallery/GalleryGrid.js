import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useArea } from '../../hooks/catalog/useArea';
import { useGalleryPhotos } from '../../hooks/gallery/useGallery';
import { useMember } from '../../stores/sessionStore';
import { radii } from '../../theme';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import {
  ChipTabs,
  EmptyState,
  FloatingButton,
  PagedList,
  Picture,
  Row,
  Skeleton,
  StatusBadge,
  Touchable,
  WriteButton,
} from '../ui';

const SKELETON_TILE_COUNT = 8;

function GridSkeleton() {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('loading')}
      wrap
      justify="space-between"
      style={styles.skeleton}
    >
      {Array.from({ length: SKELETON_TILE_COUNT }, (_value, index) => (
        <Skeleton key={index} width="48.5%" height={170} radius={radii.card} />
      ))}
    </Row>
  );
}

function PhotoTile({ photo, onPress }) {
  const { t } = useTranslation('gallery');
  const isPublic = photo.status === 'approved';
  const label = joinDetails(
    photo.caption || t('photoBy', { name: photo.author.displayName }),
    !isPublic && t(`statuses.${photo.status}`),
  );
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Picture source={photo.thumbUrl} style={styles.thumbnail} />
      {!isPublic && (
        <View style={styles.status}>
          <StatusBadge namespace="gallery" status={photo.status} />
        </View>
      )}
    </Touchable>
  );
}

/** The route's `scope` parameter chooses between all photos, the city's and the member's own. */
export function GalleryGrid() {
  const { t } = useTranslation('gallery');
  const navigation = useNavigation();
  const { params } = useRoute();
  const member = useMember();
  const { city } = useArea();
  const scopes = [
    { value: 'all', label: t('catalog:search.allTurkey') },
    { value: 'city', icon: 'location', label: getCityName(city) },
    ...(member ? [{ value: 'own', icon: 'person', label: t('ownPhotos') }] : []),
  ];
  const scope = scopes.some(({ value }) => value === params?.scope) ? params.scope : 'all';

  return (
    <>
      <ChipTabs
        options={scopes}
        value={scope}
        onChange={(value) => navigation.setParams({ scope: value })}
      />
      <PagedList
        query={useGalleryPhotos({ scope, city })}
        numColumns={2}
        gap={8}
        skeleton={<GridSkeleton />}
        renderItem={(photo) => (
          <PhotoTile
            photo={photo}
            onPress={() => navigation.navigate('GalleryPhoto', { photoId: photo.id, scope, city })}
          />
        )}
        empty={<EmptyState title={t('empty.title')} message={t('empty.message')} />}
      />
      <FloatingButton
        as={WriteButton}
        icon="camera"
        label={t('add')}
        onPress={() => navigation.navigate('NewGalleryPhoto')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: 16, paddingTop: 12 },
  thumbnail: { aspectRatio: 1, borderRadius: radii.card },
  status: { position: 'absolute', top: 8, left: 8 },
});
