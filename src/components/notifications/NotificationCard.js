import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { NOTIFICATION_TOPICS } from '../../constants/notificationTopics';
import {
  useDeleteNotification,
  useMarkNotificationRead,
} from '../../hooks/notifications/useNotifications';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showActions } from '../../modals/ActionsModal';
import { createThemedStyles, radii } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { Card, Column, IconTile, Text, Touchable, WriteButton } from '../ui';

export function NotificationCard({ notification }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const linkTo = useLinkTo();
  const markRead = useMarkNotificationRead();
  const deletion = useDeleteNotification();
  const isOffline = useIsOffline();
  const [isSwiped, setIsSwiped] = useState(false);
  const deleteNotification = () => deletion.mutate(notification.id);

  function openNotification() {
    markRead.mutate(notification.id);
    linkTo(notification.link);
  }

  function showMenu() {
    const deleteAction = {
      icon: 'trash',
      label: t('delete'),
      isDestructive: true,
      disabled: isOffline,
      onPress: deleteNotification,
    };
    showActions({ title: notification.title, actions: [deleteAction] });
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <WriteButton
          variant="danger"
          isCompact
          icon="trash"
          label={t('delete')}
          isBusy={deletion.isPending}
          style={styles.deleteButton}
          onPress={deleteNotification}
        />
      )}
    >
      <Card isPadded={false}>
        <Touchable
          accessibilityActions={[{ name: 'delete', label: t('delete') }]}
          onAccessibilityAction={deleteNotification}
          style={styles.content}
          onPress={isSwiped ? undefined : openNotification}
          onLongPress={isSwiped ? undefined : showMenu}
        >
          <IconTile {...NOTIFICATION_TOPICS[notification.topic]} />
          <Column fill gap={2}>
            <Text variant={notification.isRead ? 'body' : 'bodyStrong'}>{notification.title}</Text>
            <Text variant="caption" color="textMuted">
              {notification.body}
            </Text>
            <Text variant="small" color={notification.isRead ? 'textMuted' : 'primary'}>
              {formatTimeAgo(notification.createdAt)}
            </Text>
          </Column>
          {!notification.isRead && (
            <View role="img" aria-label={t('notifications:unread')} style={styles.unreadDot} />
          )}
        </Touchable>
      </Card>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexDirection: 'row', gap: 12, padding: 14 },
  deleteButton: { marginLeft: 8, borderRadius: radii.card + 2 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
}));
