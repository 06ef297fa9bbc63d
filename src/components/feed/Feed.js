import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFeed } from '../../hooks/feed/usePosts';
import { useMemberSearch } from '../../hooks/people/usePeople';
import { useMember } from '../../stores/sessionStore';
import { SignInPrompt } from '../account/SignInPrompt';
import { FindPeopleButton } from '../people/FindPeopleButton';
import { FollowButton } from '../people/FollowButton';
import { MemberCard } from '../people/MemberCard';
import { Button, Column, EmptyState, Section } from '../ui';
import { PostList } from './PostList';

function EmptyFeed() {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { data: suggestions = [] } = useMemberSearch();

  return (
    <Column style={styles.empty}>
      <EmptyState artwork="messages" title={t('empty.title')} message={t('empty.message')}>
        {suggestions.length === 0 && (
          <>
            <FindPeopleButton />
            <Button
              variant="secondary"
              icon="add"
              label={t('newPost')}
              onPress={() => navigation.navigate('NewPost')}
            />
          </>
        )}
      </EmptyState>
      {suggestions.length > 0 && (
        <Section title={t('people:suggestions')}>
          {suggestions.map((member) => (
            <MemberCard key={member.id} member={member} action={<FollowButton member={member} />} />
          ))}
        </Section>
      )}
    </Column>
  );
}

function MemberFeed() {
  return <PostList query={useFeed()} empty={<EmptyFeed />} />;
}

export function Feed() {
  const { t } = useTranslation('feed');
  return useMember() ? (
    <MemberFeed />
  ) : (
    <SignInPrompt artwork="messages" title={t('guest.title')} message={t('guest.message')} />
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: 6 },
});
