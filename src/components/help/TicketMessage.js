import { useTranslation } from 'react-i18next';
import { APP_ICON } from '../../constants/artwork';
import { showPhotos } from '../../modals/PhotoViewerModal';
import { createThemedStyles, radii } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Avatar, Card, Column, Picture, Row, Text, Touchable } from '../ui';

export function TicketMessage({ message: { from, text, screenshot, at }, author }) {
  const { t } = useTranslation('help');
  const styles = useStyles();
  const isFromSupport = from === 'moderator';
  return (
    <Card style={isFromSupport && styles.answer}>
      <Row gap={10}>
        {isFromSupport ? (
          <Avatar url={APP_ICON} />
        ) : (
          <Avatar name={author.displayName} url={author.avatar?.thumbUrl} />
        )}
        <Column fill>
          <Text variant="bodyStrong">{isFromSupport ? t('support') : author.displayName}</Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(at)}
          </Text>
        </Column>
      </Row>
      <Text selectable>{text}</Text>
      {screenshot && (
        <Touchable
          aria-label={t('screenshot')}
          style={styles.screenshot}
          onPress={() => showPhotos([screenshot.url])}
        >
          <Picture source={screenshot.thumbUrl} style={styles.screenshot} />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  answer: { backgroundColor: colors.primaryTint },
  screenshot: { width: 120, height: 120, borderRadius: radii.control },
}));
