import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../theme';

export function Spinner({ color = 'primary', style }) {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} style={style} />;
}
