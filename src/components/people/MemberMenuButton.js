import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useRemoveFriend } from '../../hooks/people/usePeople';
import { useSafetyActions } from '../../hooks/people/useSafetyActions';
import { showActions } from '../../modals/ActionsModal';
import { IconButton } from '../ui';

export function MemberMenuButton({ member }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const removeFriend = useRemoveFriend();
  const safetyActions = useSafetyActions(member, { onBlocked: navigation.goBack });
  const unfriendAction = useConfirmedAction({
    icon: 'person-remove',
    label: t('unfriend.action'),
    title: t('unfriend.title', { name: member.displayName }),
    message: t('unfriend.message'),
    onConfirm: () => removeFriend.mutate(member.id),
  });
  const actions = [member.friendship === 'accepted' && unfriendAction, ...safetyActions];

  return (
    <IconButton
      variant="header"
      icon="ellipsis-horizontal"
      label={t('profileOptions')}
      onPress={() => showActions({ title: member.displayName, actions })}
    />
  );
}
