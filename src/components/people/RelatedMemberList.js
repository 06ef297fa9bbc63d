import { useTranslation } from 'react-i18next';
import { useRelatedMembers } from '../../hooks/people/usePeople';
import { EmptyState, PagedList } from '../ui';
import { FindPeopleButton } from './FindPeopleButton';
import { MemberCard } from './MemberCard';

/** @param {{ relation: 'friends' | 'requests' | 'followers' | 'following' }} props */
export function RelatedMemberList({ relation }) {
  const { t } = useTranslation('people');
  return (
    <PagedList
      query={useRelatedMembers(relation)}
      gap={8}
      renderItem={(member) => <MemberCard key={member.id} member={member} />}
      empty={
        <EmptyState
          artwork="messages"
          title={t(`lists.${relation}.emptyTitle`)}
          message={t(`lists.${relation}.emptyMessage`)}
        >
          <FindPeopleButton />
        </EmptyState>
      }
    />
  );
}
