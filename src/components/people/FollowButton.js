import { useTranslation } from 'react-i18next';
import { useToggleFollowing } from '../../hooks/people/usePeople';
import { WriteButton } from '../ui';

export function FollowButton({ member, style }) {
  const { t } = useTranslation('people');
  const toggleFollowing = useToggleFollowing();
  return (
    <WriteButton
      isCompact
      variant="secondary"
      label={t(member.isFollowing ? 'unfollow' : 'follow')}
      disabled={toggleFollowing.isPending}
      style={style}
      onPress={() => toggleFollowing.mutate(member)}
    />
  );
}
