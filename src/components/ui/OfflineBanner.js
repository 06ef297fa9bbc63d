import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createThemedStyles } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <Row role="alert" justify="center" wrap style={styles.banner}>
      <Icon name="cloud-offline-outline" size={17} color="background" />
      <Text variant="captionStrong" color="background">
        {t('offline.banner')}
      </Text>
      <Text variant="caption" color="background">
        {t('offline.bannerDetail')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { paddingHorizontal: 12, paddingVertical: 8, backgroundColor: colors.text },
}));
