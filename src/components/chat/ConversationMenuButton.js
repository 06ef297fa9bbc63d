import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnmatchAction } from '../../hooks/meet/useUnmatchAction';
import { useSafetyActions } from '../../hooks/people/useSafetyActions';
import { showActions } from '../../modals/ActionsModal';
import { IconButton } from '../ui';

export function ConversationMenuButton({ conversation: { id, kind, peer } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMatch = kind === 'match';
  const closeThread = () => navigation.goBack();
  const unmatchAction = useUnmatchAction({
    conversationId: id,
    name: peer.displayName,
    onUnmatched: closeThread,
  });
  const safetyActions = useSafetyActions(peer, { isMeetProfile: isMatch, onBlocked: closeThread });
  const profileAction = {
    icon: 'person',
    label: t('chat:viewProfile'),
    onPress: () => navigation.navigate('Member', { memberId: peer.id }),
  };
  const actions = [isMatch ? unmatchAction : profileAction, ...safetyActions];

  return (
    <IconButton
      variant="header"
      icon="ellipsis-horizontal"
      label={t('moreOptions')}
      onPress={() => showActions({ title: peer.displayName, actions })}
    />
  );
}
