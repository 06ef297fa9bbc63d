import { useTranslation } from 'react-i18next';
import { Feed } from '../../components/feed/Feed';
import { GalleryGrid } from '../../components/gallery/GalleryGrid';
import { FindPeopleButton } from '../../components/people/FindPeopleButton';
import { CommunityTips } from '../../components/tips/CommunityTips';
import { IconButton, Screen, SegmentedControl } from '../../components/ui';
import { useSegmentParam } from '../../hooks/useSegmentParam';
import { useMember } from '../../stores/sessionStore';

const SEGMENTS = {
  feed: { labelKey: 'feed:title', Component: Feed },
  gallery: { labelKey: 'gallery:title', Component: GalleryGrid },
  tips: { labelKey: 'tips:title', Component: CommunityTips },
};

export function CommunityScreen({ navigation, route }) {
  const { t } = useTranslation();
  const member = useMember();
  const segment = useSegmentParam(Object.keys(SEGMENTS), (name) => t(SEGMENTS[name].labelKey));
  // A guest has no feed, and starts in the gallery.
  const segmentName = member || route.params?.segment ? segment.value : 'gallery';
  const { Component } = SEGMENTS[segmentName];

  const actions = (
    <>
      <FindPeopleButton as={IconButton} variant="header" />
      <IconButton
        variant="header"
        icon="add-circle-outline"
        size={26}
        label={t('feed:newPost')}
        onPress={() => navigation.navigate('NewPost')}
      />
    </>
  );
  return (
    <Screen
      isTab
      title={t('tabs.community')}
      actions={actions}
      headerContent={<SegmentedControl isInHeader {...segment} value={segmentName} />}
    >
      <Component />
    </Screen>
  );
}
