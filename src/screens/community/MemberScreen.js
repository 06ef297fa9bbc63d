import { useTranslation } from 'react-i18next';
import { PostList } from '../../components/feed/PostList';
import { MemberMenuButton } from '../../components/people/MemberMenuButton';
import { MemberProfileCard } from '../../components/people/MemberProfileCard';
import { TipCard } from '../../components/tips/TipCard';
import {
  Column,
  EmptyState,
  HeadedList,
  QueryView,
  Screen,
  SegmentedControl,
  SkeletonList,
} from '../../components/ui';
import { useMemberPosts } from '../../hooks/feed/usePosts';
import { useMemberProfile } from '../../hooks/people/usePeople';
import { useTips } from '../../hooks/tips/useTips';
import { useSegmentParam } from '../../hooks/useSegmentParam';
import { useMember } from '../../stores/sessionStore';

function MemberContent({ profile, isOwnProfile, onRefresh }) {
  const { t } = useTranslation('people');
  const segment = useSegmentParam(['posts', 'tips'], (name) => t(`content.${name}.title`));
  const postsQuery = useMemberPosts(profile.id);
  const tipsQuery = useTips({ userId: profile.id });
  const query = segment.value === 'posts' ? postsQuery : tipsQuery;
  const listProps = {
    query: { ...query, refetch: () => Promise.all([onRefresh(), query.refetch()]) },
    skeleton: <SkeletonList shape="text" count={2} isPadded={false} />,
    header: (
      <Column gap={12}>
        <MemberProfileCard profile={profile} isOwnProfile={isOwnProfile} />
        <SegmentedControl {...segment} />
      </Column>
    ),
    empty: (
      <EmptyState
        artwork="messages"
        title={t(`content.${segment.value}.emptyTitle`)}
        message={t(`content.${segment.value}.emptyMessage`)}
      />
    ),
  };

  return segment.value === 'posts' ? (
    <PostList as={HeadedList} {...listProps} />
  ) : (
    <HeadedList renderItem={(tip) => <TipCard tip={tip} />} {...listProps} />
  );
}

export function MemberScreen({ route }) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const query = useMemberProfile(memberId);
  const isOwnProfile = useMember().id === memberId;

  return (
    <Screen
      title={t('tabs.profile')}
      actions={query.isSuccess && !isOwnProfile && <MemberMenuButton member={query.data} />}
    >
      <QueryView query={query} skeleton={<SkeletonList shape="photo" count={2} />}>
        {(profile) => (
          <MemberContent
            key={profile.id}
            profile={profile}
            isOwnProfile={isOwnProfile}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
