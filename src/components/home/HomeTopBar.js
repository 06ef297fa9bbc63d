import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CREATE_MENU } from '../../constants/menus';
import { useBadges } from '../../hooks/notifications/useNotifications';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { showActions } from '../../modals/ActionsModal';
import { Column, IconButton, Row, Text } from '../ui';

export function HomeTopBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { guardWrite, isOffline } = useWriteGuard();
  const { notificationCount, messageCount } = useBadges();

  function openCreateMenu() {
    const actions = CREATE_MENU.map(({ labelKey, route, hasDraft, ...appearance }) => ({
      ...appearance,
      label: t(labelKey),
      disabled: isOffline && !hasDraft,
      onPress: guardWrite(() => navigation.navigate(route), { worksOffline: hasDraft }),
    }));
    showActions({ title: t('home:create'), actions });
  }

  return (
    <Row gap={6}>
      <Column fill>
        <Text role="heading" variant="heading" color="white" maxFontSizeMultiplier={1.2}>
          {t('appName')}
        </Text>
      </Column>
      <IconButton
        variant="overlay"
        icon="notifications-outline"
        label={t('notifications:title')}
        badgeCount={notificationCount}
        onPress={() => navigation.navigate('Notifications')}
      />
      <IconButton
        variant="overlay"
        icon="add"
        size={26}
        label={t('home:create')}
        onPress={openCreateMenu}
      />
      <IconButton
        variant="overlay"
        icon="chatbubble-outline"
        label={t('menu.inbox')}
        badgeCount={messageCount}
        onPress={() => navigation.navigate('Inbox')}
      />
    </Row>
  );
}
