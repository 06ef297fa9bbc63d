import { useTranslation } from 'react-i18next';
import { useReportAction } from '../../hooks/useReportAction';
import { showActions } from '../../modals/ActionsModal';
import { copyText } from '../../services/externalApps';
import { createThemedStyles } from '../../theme';
import { Text, Touchable } from '../ui';

/** `children` follow the text, on its line if they fit. */
export function TextBubble({ message, children }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const reportAction = useReportAction({ targetType: 'message', targetId: message.id });

  function openMenu() {
    const copyAction = { icon: 'copy', label: t('copy'), onPress: () => copyText(message.text) };
    showActions({ title: t('message'), actions: [copyAction, !message.isOwn && reportAction] });
  }

  return (
    <Touchable
      style={[styles.bubble, message.isOwn ? styles.own : styles.received]}
      onPress={openMenu}
      onLongPress={openMenu}
    >
      <Text color={message.isOwn ? 'onSelected' : 'text'} style={styles.text}>
        {message.text}
      </Text>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '82%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingHorizontal: 14,
    paddingVertical: 11.5,
    borderRadius: 18,
  },
  own: { borderBottomRightRadius: 6, backgroundColor: colors.primary },
  received: { borderBottomLeftRadius: 6, backgroundColor: colors.surface },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
}));
