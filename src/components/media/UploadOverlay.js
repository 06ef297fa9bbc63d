import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { IconButton, Text } from '../ui';

/** Covers a thumbnail with its upload progress, or with Retry after a failure. */
export function UploadOverlay({ file, uploads }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { progress, hasFailed } = uploads.statusByUri[file.uri] ?? {};

  if (hasFailed) {
    return (
      <View style={styles.overlay}>
        <IconButton
          variant="surface"
          icon="refresh"
          color="danger"
          label={t('media:retryUpload')}
          onPress={() => uploads.uploadFiles([file])}
        />
      </View>
    );
  }
  if (progress === undefined) {
    return null;
  }
  return (
    <View role="progressbar" aria-label={t('media:uploading')} style={styles.overlay}>
      <Text variant="cardTitle" color="white">{`${Math.round(progress * 100)}%`}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
