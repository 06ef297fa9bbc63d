import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

/** The screens of the target types that are public, and the parameter that names the target. */
const TARGET_SCREENS = {
  listing: { route: 'ListingDetail', idParam: 'listingId' },
  ad: { route: 'AdDetail', idParam: 'adId' },
  galleryPhoto: { route: 'GalleryPhoto', idParam: 'photoId' },
};

/** Opens the reported content as it is now. A listing with no owner opens in its editor. */
export function ReportTargetLink({ report: { targetType, targetId, author } }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const screen = TARGET_SCREENS[targetType];
  const isEditable = targetType === 'listing' && !author;

  return (
    screen && (
      <Button
        variant="link"
        icon={isEditable ? 'create-outline' : 'eye-outline'}
        label={t(isEditable ? 'queue.editListing' : 'queue.view')}
        onPress={() =>
          navigation.navigate(isEditable ? 'ListingEditor' : screen.route, {
            [screen.idParam]: targetId,
          })
        }
      />
    )
  );
}
