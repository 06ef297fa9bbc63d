import { useTranslation } from 'react-i18next';
import { CommunityTips } from '../../components/tips/CommunityTips';
import { Screen } from '../../components/ui';

export function CommunityScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.community')}>
      <CommunityTips />
    </Screen>
  );
}
