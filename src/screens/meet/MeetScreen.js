import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DeckSkeleton } from '../../components/meet/DeckSkeleton';
import { MeetDeck } from '../../components/meet/MeetDeck';
import { MeetIntro } from '../../components/meet/MeetIntro';
import {
  Button,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  ScrollContent,
  WriteButton,
} from '../../components/ui';
import { useMeetProfile } from '../../hooks/meet/useMeet';
import { useMember } from '../../stores/sessionStore';

function MemberMeetScreen() {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();
  const query = useMeetProfile();
  const openProfile = () => navigation.navigate('MeetProfile');

  function renderContent(profile) {
    if (!profile) {
      return (
        <MeetIntro action={<WriteButton label={t('profile.create')} onPress={openProfile} />} />
      );
    }
    if (profile.visible) {
      return <MeetDeck />;
    }
    return (
      <ScrollContent>
        <EmptyState artwork="favorites" title={t('hidden.title')} message={t('hidden.message')}>
          <Button label={t('hidden.action')} onPress={openProfile} />
        </EmptyState>
      </ScrollContent>
    );
  }

  const actions = query.data && (
    <>
      <IconButton
        variant="header"
        icon="chatbubbles-outline"
        label={t('matches.title')}
        onPress={() => navigation.navigate('Matches')}
      />
      <IconButton
        variant="header"
        icon="options-outline"
        label={t('profile.title')}
        onPress={openProfile}
      />
    </>
  );
  return (
    <Screen title={t('title')} actions={actions}>
      <QueryView query={query} skeleton={<DeckSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}

export function MeetScreen({ navigation }) {
  const { t } = useTranslation('meet');
  if (useMember()) {
    return <MemberMeetScreen />;
  }
  return (
    <Screen title={t('title')}>
      <MeetIntro
        action={
          <Button
            label={t('account:signIn.action')}
            onPress={() => navigation.navigate('SignIn')}
          />
        }
      />
    </Screen>
  );
}
