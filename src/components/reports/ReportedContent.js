import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showPhotos } from '../../modals/PhotoViewerModal';
import { openExternalUrl } from '../../services/externalApps';
import { AuthorRow } from '../account/AuthorRow';
import { Icon, InsetBox, Picture, Row, Text, Touchable } from '../ui';

/** The copy that was taken when the content was reported. */
export function ReportedContent({ report: { author, isAuthorSuspended, content } }) {
  const { t } = useTranslation('reports');

  return (
    <InsetBox>
      {author && (
        <AuthorRow
          author={author}
          isSuspended={isAuthorSuspended}
          subtitle={t(isAuthorSuspended ? 'queue.suspendedAuthor' : 'queue.author')}
        />
      )}
      {Boolean(content.title) && <Text variant="bodyStrong">{content.title}</Text>}
      {Boolean(content.text) && <Text selectable>{content.text}</Text>}
      {content.media.length > 0 && (
        <Row wrap>
          {content.media.map(({ id, type, url, thumbUrl }, index) => (
            <Touchable
              key={id}
              aria-label={t('queue.openFile', { number: index + 1 })}
              style={styles.thumbnail}
              onPress={() => (type === 'video' ? openExternalUrl(url) : showPhotos([url]))}
            >
              <Picture source={thumbUrl} style={StyleSheet.absoluteFill} />
              {type === 'video' && <Icon name="play-circle" size={36} color="white" />}
            </Touchable>
          ))}
        </Row>
      )}
    </InsetBox>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
  },
});
