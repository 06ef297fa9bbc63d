import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState } from '../components/ui';
import { createThemedStyles } from '../theme';

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState artwork="error" title={t('errors.title')} message={t('errors.crash')}>
        <Button label={t('retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
