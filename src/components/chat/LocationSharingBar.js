import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/useCountdown';
import { stopAllShares, useLocationSharingStore } from '../../services/locationSharing';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';
import { formatRemainingTime } from '../../utils/chatText';
import { Button, Column, IconTile, Row, Text, Touchable } from '../ui';

function SharingSummary({ shares }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const remainingSeconds = useCountdown(Math.max(...shares.map((share) => share.deadline)));
  const names = shares.map((share) => share.peerName).join(', ');

  return (
    <Row style={styles.bar}>
      <Touchable
        style={styles.summary}
        onPress={() =>
          navigation.navigate('Chat', { conversationId: shares.at(-1).conversationId })
        }
      >
        <IconTile icon="navigate" />
        <Column fill>
          <Text variant="captionStrong" numberOfLines={1}>
            {t('location.sharingWith', { names })}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {formatRemainingTime(remainingSeconds)}
          </Text>
        </Column>
      </Touchable>
      <Button
        isCompact
        variant="danger"
        label={t('location.stop')}
        aria-label={t('location.stopSharing')}
        onPress={stopAllShares}
      />
    </Row>
  );
}

/** The Stop control that every screen shows while this device shares its location. */
export function LocationSharingBar() {
  const shares = useLocationSharingStore((state) => state.shares);
  return shares.length > 0 && <SharingSummary shares={shares} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
}));
