import { useTranslation } from 'react-i18next';
import { ConversationList } from '../../components/chat/ConversationList';
import { FindPeopleButton } from '../../components/people/FindPeopleButton';
import { IconButton, Screen } from '../../components/ui';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation('chat');
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          variant="header"
          icon="people-outline"
          label={t('people:lists.friends.title')}
          onPress={() => navigation.navigate('Friends')}
        />
      }
    >
      <ConversationList
        emptyAction={<FindPeopleButton />}
        onSelect={(conversationId) => navigation.navigate('Chat', { conversationId })}
      />
    </Screen>
  );
}
