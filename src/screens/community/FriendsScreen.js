import { useTranslation } from 'react-i18next';
import { BlockList } from '../../components/people/BlockList';
import { FindPeopleButton } from '../../components/people/FindPeopleButton';
import { RelatedMemberList } from '../../components/people/RelatedMemberList';
import { ChipTabs, IconButton, Screen } from '../../components/ui';
import { useSegmentParam } from '../../hooks/useSegmentParam';

const SEGMENTS = ['friends', 'requests', 'followers', 'following', 'blocked'];

export function FriendsScreen() {
  const { t } = useTranslation('people');
  const segment = useSegmentParam(SEGMENTS, (name) => t(`lists.${name}.title`));

  return (
    <Screen
      title={t('lists.friends.title')}
      actions={<FindPeopleButton as={IconButton} variant="header" />}
    >
      <ChipTabs {...segment} />
      {segment.value === 'blocked' ? (
        <BlockList />
      ) : (
        <RelatedMemberList key={segment.value} relation={segment.value} />
      )}
    </Screen>
  );
}
